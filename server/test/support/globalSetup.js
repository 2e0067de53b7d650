import { dropDatabase } from '../../dev/localDatabases.js';
import { createTemplateDatabase } from './testDatabases.js';

/** Test workers inherit TEMPLATE_DATABASE_URL. Returns the teardown. */
export default async function setUpTemplateDatabase() {
  const templateUrl = await createTemplateDatabase();
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
