import { dereference } from '@apidevtools/json-schema-ref-parser';

import { CONTRACT_PATH } from '../../src/middleware/validateContract.js';

/** Returns the contract's operations, each with its `method`, `path` and all its `parameters`. */
export async function loadOperations() {
  const { paths } = await dereference(CONTRACT_PATH);
  return Object.entries(paths).flatMap(([path, { parameters = [], ...operations }]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method,
      path,
      parameters: [...parameters, ...(operation.parameters ?? [])],
      bodySchema: operation.requestBody?.content['application/json'].schema,
    })),
  );
}
