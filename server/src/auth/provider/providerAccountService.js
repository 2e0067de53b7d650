import { ApiError } from '../../ApiError.js';
import { runTransaction } from '../../database/query.js';
import { selectUserByEmail } from '../../users/userQueries.js';
import { createUser } from '../../users/userService.js';
import { claimAccount } from '../credentialService.js';
import { startSession } from '../sessionService.js';
import { consumeFlow, createExpiredFlowError, getFinishedFlow } from './providerFlowService.js';
import { insertIdentity, selectIdentityUser } from './providerQueries.js';

async function attachIdentity(client, flow, user, now) {
  await consumeFlow(client, flow);
  if (!(await insertIdentity(client, flow, user, now))) throw createExpiredFlowError();
}

/** Signs in a known identity. For a new one, keeps the flow and says which step comes next. */
export async function signInWithProvider(context, providerProof) {
  const flow = await getFinishedFlow(context, providerProof);
  const user = await selectIdentityUser(context.pool, flow);
  if (user) {
    await consumeFlow(context.pool, flow);
    return { status: 'signed_in', session: await startSession(context, user) };
  }
  const { email, displayName } = flow;
  const isEmailTaken = await selectUserByEmail(context.pool, email);
  return { status: isEmailTaken ? 'link_required' : 'sign_up_required', email, displayName };
}

/** Creates a user without a password, at the address that the provider gave. */
export async function signUpWithProvider(context, { providerProof, ...profile }) {
  const flow = await getFinishedFlow(context, providerProof);
  const account = { ...profile, email: flow.email, isEmailVerified: flow.isEmailVerified };
  return createUser(context, account, (client, user) =>
    attachIdentity(client, flow, user, user.createdAt),
  );
}

/** Adds the identity to the account at its address, once `verifyOwner` accepts `ownerProof`. */
export async function linkProvider(context, verifyOwner, { providerProof, ...ownerProof }) {
  const flow = await getFinishedFlow(context, providerProof);
  const owner = await verifyOwner({ email: flow.email }, ownerProof);
  const user = ownerProof.signInCode === undefined ? owner : await claimAccount(context, owner);
  await runTransaction(context.pool, (client) =>
    attachIdentity(client, flow, user, context.clock.getNow()),
  );
  return user;
}

/** Consumes the flow and returns its user, or throws unless that is the user with `email`. */
export async function verifyProviderProof(context, { email, providerProof }) {
  const flow = await getFinishedFlow(context, providerProof);
  await consumeFlow(context.pool, flow);
  const user = await selectIdentityUser(context.pool, flow);
  if (user?.email === email) return user;
  throw new ApiError(403, 'provider_mismatch', "providerProof is not for the caller's identity");
}
