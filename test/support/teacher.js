import { findDistractor } from '../../server/test/support/attempts';
import { openTab, pressButton, pressRole, typeText } from './device';

export async function openNewAssignment() {
  await openTab('Assign');
  await pressButton('New assignment');
}

export async function chooseConcept(title = 'Chain rule') {
  await pressButton(/^Choose concepts/);
  await typeText('Search concepts', title);
  await pressRole('checkbox', title);
  await pressButton('Done (1)');
}

export async function openInsights({ title }) {
  await openTab('Insights');
  await pressButton(new RegExp(title));
}

/** Returns the label of the misconception that `answerQuestions` makes on the first question. */
export function getFirstMisconceptionLabel({ questions, misconceptions }) {
  const { misconceptionId } = findDistractor(questions[0]);
  return misconceptions.find(({ id }) => id === misconceptionId).label;
}

export async function fetchAssignments(teacher) {
  return (await teacher.get('/assignments')).body.assignments;
}
