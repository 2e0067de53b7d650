import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { beforeEach, describe, expect, it } from 'vitest';

import { MAX_ROW_COUNT } from '../../src/backoffice/imports/importService.js';
import { queryRows } from '../../src/database/query.js';
import { importSchools } from '../../src/schools/importSchools.js';
import { createApiClient } from '../support/apiClient.js';
import { readInputValue, signInReviewer } from '../support/backofficeClient.js';
import { useTestServer } from '../support/useTestServer.js';

const EXAMPLE = readFileSync(
  new URL('../../src/pages/assets/example-questions.csv', import.meta.url),
);
const [HEADER, ...ROWS] = parse(EXAMPLE, { bom: true });
const server = useTestServer();
let reviewer;

beforeEach(async () => {
  reviewer = await signInReviewer(server);
});

const confirmUpload = ({ html }) =>
  reviewer.post('/import/confirm', { importId: readInputValue(html, 'importId') });
const selectDrafts = () =>
  queryRows(
    server.context.pool,
    'SELECT status, form_fields FROM questions WHERE author_id = $1 ORDER BY level',
    [reviewer.user.id],
  );
const replaceCell = (column, value) =>
  stringify([HEADER, ROWS[0], ROWS[1].with(HEADER.indexOf(column), value)]);

describe('importing questions from CSV', () => {
  it.each([
    ['the example', EXAMPLE],
    [
      'semicolons and CRLF',
      stringify([HEADER, ...ROWS], { delimiter: ';', record_delimiter: 'windows' }),
    ],
    [
      'headings in capitals',
      stringify([HEADER.map((name) => name.toUpperCase().replace('_', ' ')), ...ROWS]),
    ],
    ['a title and empty rows', `Year 12, set 1\n\n${stringify([HEADER, ['', ''], ...ROWS, ['']])}`],
    ['a concept’s title', replaceCell('concept', 'chain RULE')],
    ['a level with decimals', replaceCell('level', '3,00')],
  ])('creates the same drafts from %s', async (name, content) => {
    await confirmUpload(await reviewer.upload(content));
    expect(await selectDrafts()).toMatchObject([
      {
        status: 'draft',
        formFields: {
          correctIndex: '0',
          'options.1.misconceptionId': 'chain-rule.innerDerivativeOmitted',
        },
      },
      {
        status: 'draft',
        formFields: { conceptId: 'chain-rule', level: '3', questionPool: 'exam', stem: ROWS[1][2] },
      },
    ]);
  });

  it('creates nothing before confirmation', async () => {
    await reviewer.upload(EXAMPLE);
    expect(await selectDrafts()).toEqual([]);
  });

  it('imports once when confirmed twice', async () => {
    const preview = await reviewer.upload(EXAMPLE);
    await Promise.all([confirmUpload(preview), confirmUpload(preview)]);
    expect(await selectDrafts()).toHaveLength(2);
  });

  it.each([
    ['concept', 'No such concept'],
    ['level', '6'],
    ['question', '$x'],
    ['correct', 'A, B'],
    ['option_a', '02-Jan'],
    ['misconception_a', ''],
    ['use', 'homework'],
  ])('names the row and offers no import when %s is %j', async (column, value) => {
    const { html } = await reviewer.upload(replaceCell(column, value));
    expect(html).toContain(`<th scope="row">3</th><td><code>${column}</code>`);
    expect(readInputValue(html, 'importId')).toBeUndefined();
  });

  it('does not call a label ambiguous because its row’s concept is unknown', async () => {
    await server.context.pool.query(
      `INSERT INTO misconceptions (id, concept_id, label, explanation)
       VALUES ('power-rule.duplicate', 'power-rule', 'Inner derivative left out', 'Duplicate')`,
    );
    const { html } = await reviewer.upload(replaceCell('concept', 'No such concept'));
    expect(html).toContain('has 1 problem.');
  });

  it.each([
    ['not UTF-8', Buffer.from(stringify([HEADER, ...ROWS]), 'latin1')],
    ['lacks these columns: concept', stringify([HEADER, ...ROWS].map((row) => row.slice(1)))],
    ['Row 2 has a misplaced or unclosed quotation mark', `${HEADER}\n"chain-rule,1`],
    ['Row 2 has more cells', stringify([HEADER, [...ROWS[0], 'extra']])],
    ['no rows below', stringify([HEADER])],
    ['The limit is 5000', stringify([HEADER, ...Array(MAX_ROW_COUNT + 1).fill(ROWS[0])])],
    ['larger than 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1)],
  ])('names the cause: %s', async (cause, content) => {
    expect((await reviewer.upload(content)).html).toContain(cause);
  });
});

describe('importSchools', () => {
  const searchSchools = async (query) =>
    (await createApiClient(server).get(`/schools?query=${query}`)).body.schools;

  it('adds a school once, however it is spelt', async () => {
    await importSchools(
      server.context,
      Buffer.from('Name;Country\nLycée Nord;fr\nLYCEE NORD;FR\n'),
    );
    expect(await searchSchools('nord')).toMatchObject([{ name: 'Lycée Nord', country: 'FR' }]);
  });

  it('adds nothing and names the row when one is not valid', async () => {
    const buffer = Buffer.from('name,country\nSouth School,GB\nWest School,France\n');
    await expect(importSchools(server.context, buffer)).rejects.toThrow('Row 3: country');
    expect(await searchSchools('south')).toEqual([]);
  });
});
