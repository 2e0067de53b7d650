import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { describe, expect, it } from 'vitest';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/exportContent.js', import.meta.url));

async function exportQuestions(chapterFilter) {
  const { stdout } = await promisify(execFile)(process.execPath, [SCRIPT_PATH, chapterFilter], {
    maxBuffer: Infinity,
  });
  return stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

describe('export:content', () => {
  it('includes a misconception that is defined outside the filtered chapters', async () => {
    const questions = await exportQuestions('bc-advanced-integration');
    const misconceptionIds = questions
      .flatMap(({ options }) => options)
      .map(({ misconception }) => misconception?.id);
    expect(misconceptionIds).toContain('bc-basic-antiderivatives.sineSignLost');
  });
});
