export default function tearDownGlobals() {
  return globalThis.dropTemplateDatabase();
}
