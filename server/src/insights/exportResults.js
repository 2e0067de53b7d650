import { stringify } from 'csv-stringify/sync';

import { isScoredQuestion } from '../assignments/assignmentRules.js';
import { findPublishedAssignment } from '../assignments/assignmentService.js';
import { createTeacherScope } from '../classes/teacherAccess.js';
import { formatLocalTime } from '../time/localDates.js';
import { loadLabelLookup, loadResults, loadSnapshot } from './loadResults.js';

/** Excel needs the byte order mark to read UTF-8, and would evaluate a name such as `=1+1`. */
const CSV_OPTIONS = { bom: true, escape_formulas: true, record_delimiter: 'windows' };
const STATE_LABELS = {
  not_started: 'Not started',
  in_progress: 'In progress',
  submitted: 'Handed in',
};

/** Returns each student's answers by question id. A scored answer takes priority over a late one. */
function indexAnswers({ students }, answerGroups) {
  const answersByStudentId = new Map(students.map(({ studentId }) => [studentId, new Map()]));
  for (const group of answerGroups) {
    for (const index of group.studentIndexes) {
      const answers = answersByStudentId.get(students[index].studentId);
      if (!group.isLate || !answers.has(group.questionId)) answers.set(group.questionId, group);
    }
  }
  return answersByStudentId;
}

function formatMark(answer) {
  if (!answer) return '';
  return answer.isLate ? 'Late' : Number(answer.correct);
}

function listLabels(answers, getLabel) {
  const labels = answers.map((answer) => !answer?.isLate && getLabel(answer?.misconceptionId));
  return [...new Set(labels.filter(Boolean))];
}

export async function exportResults(context, teacher, assignmentId) {
  const scope = createTeacherScope(context, teacher);
  const snapshot = await loadSnapshot(scope, await findPublishedAssignment(scope, assignmentId));
  const { students, misconceptions, answerGroups } = await loadResults(scope, snapshot);
  const misconceptionIds = misconceptions.map(({ id }) => id);
  const getLabel = await loadLabelLookup(context.pool, misconceptionIds);
  const questions = snapshot.questions.filter(isScoredQuestion);
  const answersByStudentId = indexAnswers(snapshot, answerGroups);

  const header = [
    'Student',
    'Status',
    `Handed in (${teacher.timeZone})`,
    'Correct',
    'Out of',
    'Score (%)',
    'Late answers',
    ...questions.map(({ number, conceptTitle }) => `Q${number}: ${conceptTitle}`),
    'Misconceptions',
  ];
  const rows = students.map((student) => {
    const answers = questions.map(({ id }) => answersByStudentId.get(student.id).get(id));
    return [
      student.name,
      STATE_LABELS[student.state],
      student.submittedAt && formatLocalTime(student.submittedAt, teacher.timeZone),
      student.state === 'not_started' ? null : student.correct,
      questions.length,
      student.scorePercent,
      student.lateCount,
      ...answers.map(formatMark),
      listLabels(answers, getLabel).join('; '),
    ];
  });
  return stringify([header, ...rows], CSV_OPTIONS);
}
