import { beforeAll, describe, expect, it } from 'vitest';

import { createApiClient } from './support/apiClient.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
const anonymous = createApiClient(server);
const SCHOOL = { name: "Lycée St. Zoë's", country: 'FR' };

async function searchNames(query) {
  const { body } = await anonymous.get(`/schools?query=${encodeURIComponent(query)}`);
  return body.schools.map(({ name }) => name);
}

beforeAll(() => anonymous.post('/schools', SCHOOL));

describe('GET /schools', () => {
  it.each(['', 'LYCEE', 'zoes lycée', " st  zoe's "])(
    'finds the school for query %j',
    async (query) => {
      expect(await searchNames(query)).toEqual([SCHOOL.name]);
    },
  );

  it('treats LIKE wildcards as punctuation', async () => {
    expect(await searchNames('q%_')).toEqual([]);
  });
});

describe('POST /schools', () => {
  it('returns the existing school for the same name in another spelling', async () => {
    const { body } = await anonymous.post('/schools', { name: ' lycee st zoes', country: 'fr' });
    expect(body.name).toBe(SCHOOL.name);
  });

  it('names name when Unicode normalisation makes it too long', async () => {
    const { body } = await anonymous.post('/schools', { name: '\u0958'.repeat(61), country: 'IN' });
    expect(body.error.field).toBe('name');
  });

  it('names country when it is not a known code', async () => {
    const { body } = await anonymous.post('/schools', { name: 'New School', country: 'QQ' });
    expect(body.error.field).toBe('country');
  });
});
