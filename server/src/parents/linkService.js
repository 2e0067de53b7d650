import { normalizeCode } from '@secantly/domain/rules/codes.js';
import { LINK_CODE_LENGTH, LINK_CODE_LIFETIME_HOURS } from '@secantly/domain/rules/parentLinks.js';
import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';

import { ApiError, createNotFoundError } from '../ApiError.js';
import { createRandomCode } from '../createRandomCode.js';
import { runTransaction } from '../database/query.js';
import { lockStudent } from '../progress/progressQueries.js';
import {
  deleteLinkCodes,
  deleteParentLink,
  expireLinkCodes,
  insertLinkCode,
  insertParentLink,
  lockLinkCode,
  markLinkCodeRedeemed,
  selectActiveLinkCode,
  selectChildren,
  selectParents,
} from './linkQueries.js';

const EXPIRED_CODE_RETENTION_DAYS = 30;

/** A student has one active code, so the new one expires the previous one. */
export function createLinkCode({ pool, clock }, student) {
  return runTransaction(pool, async (client) => {
    await lockStudent(client, student.id);
    const now = clock.getNow();
    await expireLinkCodes(client, student.id, now);
    await deleteLinkCodes(client, student.id, subDays(now, EXPIRED_CODE_RETENTION_DAYS));
    const fields = { studentId: student.id, expiresAt: addHours(now, LINK_CODE_LIFETIME_HOURS) };
    let linkCode;
    while (!linkCode) {
      linkCode = await insertLinkCode(client, {
        ...fields,
        code: createRandomCode(LINK_CODE_LENGTH),
      });
    }
    return linkCode;
  });
}

function assertRedeemable(linkCode, now) {
  const options = { field: 'code' };
  if (!linkCode) throw new ApiError(404, 'link_code_not_found', 'code was not found', options);
  if (linkCode.isRedeemed) throw new ApiError(409, 'link_code_used', 'code has been used', options);
  if (Date.parse(linkCode.expiresAt) <= now) {
    throw new ApiError(410, 'link_code_expired', 'code has expired', options);
  }
}

export function redeemLinkCode({ pool, clock }, parent, codeText) {
  const code = normalizeCode(codeText);
  return runTransaction(pool, async (client) => {
    const linkCode = await lockLinkCode(client, code);
    const now = clock.getNow();
    assertRedeemable(linkCode, now);
    const { studentId } = linkCode;
    await markLinkCodeRedeemed(client, code);
    await insertParentLink(client, { parentId: parent.id, studentId, linkedAt: now });
    return { studentId };
  });
}

export async function getParentLinks({ pool, clock }, student) {
  // In this order, a code that is missing because it was just redeemed comes with its parent.
  const activeCode = await selectActiveLinkCode(pool, student.id, clock.getNow());
  return { activeCode: activeCode ?? null, parents: await selectParents(pool, student.id) };
}

export function listChildren({ pool }, parent) {
  return selectChildren(pool, parent.id);
}

export async function removeParentLink({ pool }, link) {
  if (!(await deleteParentLink(pool, link))) throw createNotFoundError('The parent link');
}
