import { describe, expect, it } from 'vitest';

import { checkConcept } from '../../content/checks/checkConcept.js';
import { loadBank } from '../../content/loadBank.js';

const bank = await loadBank();

const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

describe('seed questions', () => {
  it.each(bank.concepts)('$id passes every check', (concept) => {
    expect(checkConcept(concept, bank)).toEqual([]);
  });

  it('gives each concept its own id', () => {
    expect(listDuplicates(bank.concepts.map(({ id }) => id))).toEqual([]);
  });
});
