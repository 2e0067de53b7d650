import { ApiError } from '../ApiError.js';
import { CsvFileError, readCsvTable } from '../csv/readCsvTable.js';
import { insertSchools } from './schoolQueries.js';
import { normalizeSchool } from './schoolService.js';

function convertRow({ rowNumber, values }) {
  const createResult = (message) => ({ problem: `Row ${rowNumber}: ${message}` });
  if (!/^[a-z]{2}$/i.test(values.country)) {
    return createResult(`country must be a two-letter code such as GB, not "${values.country}"`);
  }
  try {
    return { school: normalizeSchool(values) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return createResult(error.message);
  }
}

/** Adds the schools of a CSV file, all or none. A school that exists is left as it is. */
export async function importSchools({ pool }, buffer) {
  const results = readCsvTable(buffer, { requiredColumns: ['name', 'country'] }).map(convertRow);
  const problems = results.map(({ problem }) => problem).filter(Boolean);
  if (problems.length > 0)
    throw new CsvFileError([...problems, 'Nothing was imported.'].join('\n'));
  const addedSchools = await insertSchools(
    pool,
    results.map(({ school }) => school),
  );
  return { addedCount: addedSchools.length, rowCount: results.length };
}
