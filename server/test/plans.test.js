import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { beforeEach, describe, expect, it } from 'vitest';

import { redeemReceipt } from '../src/plans/planService.js';
import { refusingReceiptVerifier } from '../src/plans/refusingReceiptVerifier.js';
import { signUpUser } from './support/apiClient.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
const EXPIRY = '2099-01-01T00:00:00.000Z';
const createReceipt = ({ tier = 'pro', expiresAt = EXPIRY } = {}) =>
  `fake ${randomUUID()} ${tier} ${expiresAt}`;
let student;

beforeEach(async () => {
  student = await signUpUser(server);
});

describe('POST /receipts', () => {
  it('grants the tier until the expiry of the receipt', async () => {
    await student.post('/receipts', { receipt: createReceipt() });
    expect((await student.get('/progress')).body).toMatchObject({
      tier: 'pro',
      tierExpiresAt: EXPIRY,
    });
  });

  it.each([
    ['a false receipt', 'forged'],
    ["another role's tier", createReceipt({ tier: 'teacher_pro' })],
    ['an expired receipt', createReceipt({ expiresAt: '2020-01-01T00:00:00Z' })],
  ])('refuses %s', async (name, receipt) => {
    expect((await student.post('/receipts', { receipt })).body.error.code).toBe('invalid_receipt');
  });

  it('refuses a subscription that another account holds', async () => {
    const receipt = createReceipt();
    await (await signUpUser(server)).post('/receipts', { receipt });
    expect((await student.post('/receipts', { receipt })).body.error.code).toBe('receipt_in_use');
  });

  it('does not shorten an active plan', async () => {
    await student.post('/receipts', { receipt: createReceipt() });
    const { body } = await student.post('/receipts', {
      receipt: createReceipt({ expiresAt: '2098-01-01T00:00:00Z' }),
    });
    expect(body.tierExpiresAt).toBe(EXPIRY);
  });

  it('refuses every receipt with the production verifier', async () => {
    const context = { ...server.context, receiptVerifier: refusingReceiptVerifier };
    await expect(redeemReceipt(context, student.user, createReceipt())).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });
});

describe('grant:plan', () => {
  const runGrantPlan = (...emails) =>
    promisify(execFile)(
      process.execPath,
      ['scripts/grantPlan.js', '--until', '2099-06-30', ...emails],
      {
        env: { ...process.env, DATABASE_URL: server.context.config.databaseUrl },
      },
    );

  it("grants a teacher their role's tier", async () => {
    const teacher = await signUpUser(server, { role: 'teacher' });
    await runGrantPlan(teacher.user.email.toUpperCase());
    expect((await teacher.get('/me')).body.tier).toBe('teacher_pro');
  });

  it('grants nothing when one address is unknown', async () => {
    await expect(runGrantPlan(student.user.email, 'unknown@example.com')).rejects.toThrow(
      'Nothing was granted',
    );
    expect((await student.get('/me')).body.tier).toBe('free');
  });
});
