import { addHours } from 'date-fns/addHours';
import { describe, expect, it } from 'vitest';

import { raiseRevisions } from '../src/database/raiseRevisions.js';
import { signUpUser } from './support/apiClient.js';
import { createCorrectAttempt, fetchQuestions, postAttempts } from './support/attempts.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

async function restoreBackup() {
  await server.context.pool.query('UPDATE energy_ledgers SET revision = 0');
  await raiseRevisions(server.context);
}

describe('raiseRevisions', () => {
  it('exceeds the phone’s revision when the same backup is restored twice', async () => {
    const student = await signUpUser(server);
    const [question] = await fetchQuestions(student);
    await restoreBackup();
    const { progress } = await postAttempts(student, [createCorrectAttempt(question)]);
    server.context.clock.setNow(addHours(new Date(), 1));

    await restoreBackup();

    expect((await student.get('/progress')).body.revision).toBeGreaterThan(progress.revision);
  });
});
