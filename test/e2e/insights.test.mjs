import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { signUpUser } from '../../server/test/support/apiClient.js';
import {
  answerQuestion,
  fillField,
  signIn,
  tapButton,
  tapRole,
  waitForText,
} from './support/actions.mjs';
import { startPreview } from './support/startPreview.mjs';

const { server, openPhone, stop } = await startPreview();
after(stop);

async function openPhoneAs(account) {
  const phone = await openPhone();
  await signIn(phone.page, account.user.email);
  return phone;
}

async function publishHomeworkToNewClass(page) {
  await tapButton(page, 'New class');
  await fillField(page, 'Class name', 'Year 12');
  await tapButton(page, 'Create class');
  await tapButton(page, 'Assign work');
  await tapButton(page, /^Choose concepts/);
  await fillField(page, 'Search concepts', 'chain');
  await tapRole(page, 'checkbox', 'Chain rule');
  await tapButton(page, 'Done (1)');
  await tapButton(page, 'Publish');
  await waitForText(page, 'Now invite your students');
}

it('check 9: a student’s wrong answer appears in the teacher’s map without a refresh', async () => {
  const teacherAccount = await signUpUser(server, { role: 'teacher' });
  const teacher = await openPhoneAs(teacherAccount);
  await publishHomeworkToNewClass(teacher.page);
  const [{ joinCode }] = (await teacherAccount.get('/classes')).body.classes;

  const student = await openPhoneAs(await signUpUser(server, { displayName: 'Zoë' }));
  await tapButton(student.page, 'Join a class');
  await fillField(student.page, 'Class code', joinCode);
  await tapButton(student.page, 'Join class');
  await waitForText(teacher.page, 'No misconceptions so far');
  await tapButton(student.page, /^Chain rule practice/);
  const distractor = await answerQuestion(server, student.page, { isCorrect: false });

  await tapButton(teacher.page, `${distractor.label}, Chain rule: 1 student`);
  await teacher.page.getByRole('dialog').getByText('Zoë').first().waitFor();
  assert.deepEqual([...teacher.consoleProblems, ...student.consoleProblems], []);
});
