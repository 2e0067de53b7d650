import setUpTemplateDatabase from '../../server/test/support/globalSetup.js';

export default async function setUpGlobals() {
  globalThis.dropTemplateDatabase = await setUpTemplateDatabase();
}
