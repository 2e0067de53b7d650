// Imports nothing from the server, so that the app's Jest tests can use this file too.
import { signUpUser } from './apiClient.js';
import { readBody } from './classes.js';

export function signUpParent(server, overrides) {
  return signUpUser(server, { role: 'parent', ...overrides });
}

export async function createLinkCode(student) {
  return (await readBody(student.post('/parent-links'))).code;
}

export async function linkParent(parent, student) {
  await readBody(parent.post('/parent-links/redeem', { code: await createLinkCode(student) }));
  return parent;
}
