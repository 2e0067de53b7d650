import { addHours } from 'date-fns/addHours';
import { beforeEach, describe, expect, it } from 'vitest';

import { signUpUser, TEST_PASSWORD } from './support/apiClient.js';
import { createLinkCode, linkParent, signUpParent } from './support/parents.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
let student;
let parent;

const redeemCode = (code, client = parent) => client.post('/parent-links/redeem', { code });
const fetchLinks = async () => (await student.get('/parent-links')).body;
const fetchChildren = async () => (await parent.get('/children')).body.children;

beforeEach(async () => {
  student = await signUpUser(server, { displayName: 'Maya' });
  parent = await signUpParent(server, { displayName: 'Sam' });
});

describe('POST /parent-links/redeem', () => {
  it('shows the link to both sides', async () => {
    const { body } = await redeemCode(await createLinkCode(student));
    expect(body).toEqual({ studentId: student.user.id });
    expect(await fetchChildren()).toMatchObject([{ displayName: 'Maya' }]);
    expect(await fetchLinks()).toMatchObject({
      activeCode: null,
      parents: [{ displayName: 'Sam' }],
    });
  });

  it('ignores case, spaces and hyphens', async () => {
    const code = (await createLinkCode(student)).toLowerCase();
    expect((await redeemCode(` ${code.slice(0, 4)}-${code.slice(4)} `)).status).toBe(200);
  });

  it.each(['ZZZZZZZZ', '', 'é%'])('refuses the unknown code %j', async (code) => {
    expect((await redeemCode(code)).body.error.code).toBe('link_code_not_found');
  });

  it('refuses a used code', async () => {
    const code = await createLinkCode(student);
    await redeemCode(code, await signUpParent(server));
    expect((await redeemCode(code)).body.error.code).toBe('link_code_used');
  });

  it.each([
    [23.9, 200],
    [24, 410],
  ])('after %d hours returns %i', async (hourCount, status) => {
    const code = await createLinkCode(student);
    server.context.clock.setNow(addHours(new Date(), hourCount));
    expect((await redeemCode(code)).status).toBe(status);
  });

  it('refuses a code that a newer one replaced', async () => {
    const code = await createLinkCode(student);
    await createLinkCode(student);
    expect((await redeemCode(code)).body.error.code).toBe('link_code_expired');
  });

  it('creates one link when two parents redeem one code at once', async () => {
    const parents = [parent, await signUpParent(server)];
    const code = await createLinkCode(student);
    const responses = await Promise.all(parents.map((client) => redeemCode(code, client)));
    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
    expect((await fetchLinks()).parents).toHaveLength(1);
  });

  it('keeps one link when a linked parent redeems another code', async () => {
    await linkParent(parent, student);
    await linkParent(parent, student);
    expect(await fetchChildren()).toHaveLength(1);
  });

  it('links several parents to one student', async () => {
    await linkParent(parent, student);
    await linkParent(await signUpParent(server), student);
    expect((await fetchLinks()).parents).toHaveLength(2);
  });

  it('refuses even a valid code after 10 tries', async () => {
    for (let count = 0; count < 10; count += 1) await redeemCode('ZZZZZZZZ');
    expect((await redeemCode(await createLinkCode(student))).status).toBe(429);
  });
});

describe('GET /parent-links', () => {
  it('returns the active code again', async () => {
    const code = await createLinkCode(student);
    expect((await fetchLinks()).activeCode.code).toBe(code);
  });
});

describe('unlinking', () => {
  beforeEach(() => linkParent(parent, student));

  it.each([
    ['the student unlinks', () => student.delete(`/parents/${parent.user.id}`)],
    ['the parent unlinks', () => parent.delete(`/children/${student.user.id}`)],
    ['the student is deleted', () => student.delete('/me', { password: TEST_PASSWORD })],
  ])('ends access when %s', async (description, removeLink) => {
    expect((await removeLink()).status).toBe(204);
    expect((await parent.get(`/children/${student.user.id}/progress`)).status).toBe(404);
    expect(await fetchChildren()).toEqual([]);
  });

  it('returns 404 for another parent’s link', async () => {
    const otherParent = await signUpParent(server);
    expect((await otherParent.delete(`/children/${student.user.id}`)).status).toBe(404);
    expect(await fetchChildren()).toHaveLength(1);
  });
});
