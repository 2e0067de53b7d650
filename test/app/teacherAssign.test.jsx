import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { createAssignment, createClassroom } from '../../server/test/support/classes';
import { launchAppAs, openTab, pressButton, pressRole, typeText } from '../support/device';
import { setUpTestServer } from '../support/setUpTestServer';
import { chooseConcept, fetchAssignments, openNewAssignment } from '../support/teacher';

const server = setUpTestServer();
let classroom;
let device;

beforeEach(async () => {
  classroom = await createClassroom(server);
  device = await launchAppAs(server, classroom.teacher);
});

async function publishAssignment() {
  await pressButton('Publish');
  await screen.findByText('0 of 1 handed in');
  return (await fetchAssignments(classroom.teacher))[0];
}

async function openMenu(overrides) {
  const assignment = await createAssignment(classroom, overrides);
  await openTab('Assign');
  await pressButton(/Chain rule practice/);
  return assignment;
}

describe('the builder', () => {
  beforeEach(openNewAssignment);

  it('publishes homework from a concept alone', async () => {
    await chooseConcept();
    expect(await publishAssignment()).toMatchObject({
      type: 'homework',
      title: 'Chain rule practice',
      questionCount: 10,
      state: 'published',
    });
  });

  it('publishes an exam with its time limit', async () => {
    await openTab('Exam');
    await chooseConcept();
    await typeText('Time limit (minutes)', '45');
    expect(await publishAssignment()).toMatchObject({ type: 'exam', timeLimitMin: 45 });
  });

  it('publishes a check-in that repeats on the chosen weekdays', async () => {
    await openTab('Check-in');
    await chooseConcept();
    fireEvent(screen.getByLabelText('Repeat'), 'valueChange', true);
    await pressRole('checkbox', 'Saturday');
    await pressRole('checkbox', 'Sunday');
    expect((await publishAssignment()).repeat.weekdays).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  it('publishes a question that was picked from its preview', async () => {
    await openTab('Pick each one');
    await pressButton(/^Add questions/);
    await typeText('Search concepts', 'Chain rule');
    await pressButton('Chain rule');
    fireEvent.press((await screen.findAllByRole('button', { name: /^Level 1/ }))[0]);
    await screen.findByLabelText(/Correct answer$/);
    await pressButton('Add');
    await pressButton('Back');
    await pressButton('Done (1)');
    expect((await publishAssignment()).questionCount).toBe(1);
  });

  it('leaves out a selected question that the teacher removes', async () => {
    await chooseConcept();
    await pressButton('See and adjust the questions');
    await pressRole('checkbox', 'Include question 2');
    await pressButton('Done (9)');
    expect((await publishAssignment()).questionCount).toBe(9);
  });

  it('refuses an empty question list', async () => {
    await pressButton('Publish');
    expect(screen.getByText(/There are no questions yet/)).toBeOnTheScreen();
  });

  it('refuses more than 100 questions', async () => {
    await chooseConcept();
    await typeText('Number of questions', '101');
    await pressButton('Publish');
    expect(screen.getByText('An assignment holds up to 100 questions.')).toBeOnTheScreen();
  });

  it('refuses a due date in the past', async () => {
    const today = new Date();
    await pressButton(/^Due/);
    const todayLabel = format(today, 'EEEE d MMMM yyyy');
    if (!screen.queryByLabelText(todayLabel)) await pressButton('Previous month');
    await pressRole('radio', todayLabel);
    await typeText('Time (24-hour)', '0000');
    await pressButton('Set due date');
    expect(await screen.findByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
  });

  it('asks before it discards changes', async () => {
    await chooseConcept();
    await pressButton('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('leaves no draft when previewed questions are discarded', async () => {
    await chooseConcept();
    await pressButton('See and adjust the questions');
    await pressButton('Done (10)');
    await pressButton('Close');
    await pressButton('Yes, discard them');
    await waitFor(async () => expect(await fetchAssignments(classroom.teacher)).toEqual([]));
  });

  it('keeps its values after a failed request', async () => {
    await chooseConcept();
    device.goOffline();
    await pressButton('Publish');
    await screen.findByText(/We can’t reach Secantly/);
    device.goOnline();
    expect((await publishAssignment()).title).toBe('Chain rule practice');
  });

  it('saves the draft and opens the Paywall at the free limit', async () => {
    for (const title of ['A', 'B', 'C']) await createAssignment(classroom, { title });
    await chooseConcept();
    await pressButton('Publish');
    await screen.findByText(/The free plan holds 3 active assignments/);
    await pressButton('See plans');
    await screen.findByRole('button', { name: 'Restore purchases' });
    expect((await fetchAssignments(classroom.teacher))[0]).toMatchObject({
      title: 'Chain rule practice',
      state: 'draft',
    });
  });
});

describe('the assignment menu', () => {
  it('edits a draft', async () => {
    const { id } = await openMenu({ state: 'draft' });
    await pressButton('Edit and publish');
    await typeText('Title', 'Week 3');
    expect(await publishAssignment()).toMatchObject({ id, title: 'Week 3', questionCount: 3 });
  });

  it('keeps a saved draft when changes to it are discarded', async () => {
    await openMenu({ state: 'draft' });
    const drafts = await fetchAssignments(classroom.teacher);
    await pressButton('Edit and publish');
    await typeText('Title', 'Discarded');
    await pressButton('See and adjust the questions');
    await pressButton('Done (3)');
    await pressButton('Close');
    await pressButton('Yes, discard them');
    await waitFor(async () => expect(await fetchAssignments(classroom.teacher)).toEqual(drafts));
  });

  it('deletes a draft', async () => {
    await openMenu({ state: 'draft' });
    await pressButton('Delete draft');
    await pressButton('Yes, delete it');
    expect(await screen.findByText('Nothing assigned yet')).toBeOnTheScreen();
  });

  it('opens a copy as a draft', async () => {
    await openMenu();
    await pressButton('Copy to a class');
    await pressButton('Make a copy');
    expect(await screen.findByRole('heading', { name: 'Edit draft' })).toBeOnTheScreen();
  });

  it('publishes a copy with the questions of the original', async () => {
    const original = await openMenu();
    await pressButton('Copy to a class');
    await pressButton('Make a copy');
    await publishAssignment();
    const { id } = (await fetchAssignments(classroom.teacher)).find(({ id }) => id !== original.id);
    const { body: copy } = await classroom.teacher.get(`/assignments/${id}`);
    expect(copy.questions).toEqual(original.questions);
  });

  it('stops a repeating check-in', async () => {
    const until = format(addDays(new Date(), 7), 'yyyy-MM-dd');
    await openMenu({ type: 'checkin', repeat: { weekdays: [1, 2, 3, 4, 5, 6, 7], until } });
    await pressButton('Stop repeating');
    await pressButton('Yes, close it');
    await screen.findByRole('heading', { name: 'Closed' });
    expect(screen.queryByText(/Repeats/)).toBeNull();
  });

  it('extends the due date', async () => {
    const { dueAt } = await openMenu();
    await pressButton('Extend');
    await pressButton('Set due date');
    await waitFor(async () => {
      const [assignment] = await fetchAssignments(classroom.teacher);
      expect(Date.parse(assignment.dueAt)).toBeGreaterThan(Date.parse(dueAt));
    });
  });

  it('closes an assignment', async () => {
    await openMenu();
    await pressButton('Close now');
    await pressButton('Yes, close it');
    expect(await screen.findByRole('heading', { name: 'Closed' })).toBeOnTheScreen();
  });
});
