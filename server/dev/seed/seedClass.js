import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import { getAssignment } from '../../src/assignments/assignmentService.js';
import { createAssignment } from '../../src/assignments/draftService.js';
import { hashPassword } from '../../src/auth/passwordService.js';
import { createClass } from '../../src/classes/classService.js';
import { joinClass, setExtraTime } from '../../src/classes/enrollmentService.js';
import { createFollowUp, getCell } from '../../src/insights/cellService.js';
import { findInsights, loadInsights } from '../../src/insights/insightService.js';
import { releaseClosedExams } from '../../src/progress/examRelease.js';
import { createUser } from '../../src/users/userService.js';
import { DEMO_PASSWORD, DEMO_TIME_ZONE } from './demoAccounts.js';
import { simulateAssignment } from './simulateAssignment.js';
import { freezeClock, simulatePractice } from './simulatePractice.js';

const CLASSMATE_NAMES = [
  'Amara Obi',
  'Kenji Sato',
  'Lucía Ortega',
  'Noor Haddad',
  'Tomás Silva',
  'Wei Zhang',
  'Ida Lindqvist',
  'Zoë Martin',
  'Omar Farouk',
  'Priya Nair',
  'Felix Braun',
  'Hana Kim',
  'Mateo Rossi',
  'Chloé Dubois',
  'Kwame Mensah',
  'Sofia Petrova',
  'Liam Byrne',
  'Aisha Khan',
  'Jonas Berg',
  'Nia Williams',
  'Ravi Patel',
  'Elif Demir',
  'Oscar Novak',
];
const RULE_CONCEPT_IDS = ['chain-rule', 'product-rule', 'standard-derivatives'];
const DUE_HOUR_UTC = 16;
const DEMO_STUDENT_ACCURACY_PERCENT = 85;

const getAccuracyPercent = (index) => 45 + ((index * 17) % 50);

/** Returns `context` stopped `dayCount` days ago. */
function rewindClock(context, dayCount) {
  return freezeClock(context, addDays(context.clock.getNow(), -dayCount));
}

async function createClassmates(context, { joinCode, schoolId }) {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const createClassmate = async (rosterName, index) => {
    const classmate = await createUser(context, {
      role: 'student',
      email: `classmate${index + 1}@example.org`,
      displayName: rosterName.split(' ')[0],
      curriculum: 'AA_HL',
      timeZone: DEMO_TIME_ZONE,
      schoolId,
      passwordHash,
    });
    await joinClass(context, classmate, { code: joinCode, rosterName });
    return classmate;
  };
  return Promise.all(CLASSMATE_NAMES.map(createClassmate));
}

function simulateClassPractice(context, classmates) {
  const simulateClassmate = async (classmate, index) => {
    const pastContext = rewindClock(context, index % 6);
    const levels = { 'power-rule': 6 - (index % 3), 'chain-rule': 2 + ((index * 3) % 5) };
    for (const [conceptId, level] of Object.entries(levels)) {
      await simulatePractice(pastContext, classmate, { conceptId, level });
    }
  };
  return Promise.all(classmates.map(simulateClassmate));
}

function simulateStudents(context, students, assignment, options) {
  const simulateStudent = (student, index) =>
    simulateAssignment(context, student, assignment, {
      accuracyPercent: getAccuracyPercent(index),
      ...options,
    });
  return Promise.all(students.map(simulateStudent));
}

/** Publishes work `dayCount` days ago. It is due in the afternoon, `durationDays` later. */
function publishWork(context, { teacher, classId }, { dayCount, durationDays, ...fields }) {
  const pastContext = rewindClock(context, dayCount);
  const dueAt = durationDays && addDays(pastContext.clock.getNow(), durationDays);
  dueAt?.setUTCHours(DUE_HOUR_UTC, 0, 0, 0);
  return createAssignment(pastContext, teacher, { classId, state: 'published', dueAt, ...fields });
}

async function seedFollowUp(context, { teacher, classmates }, homework) {
  const { cells } = await loadInsights(await findInsights(context, teacher, homework.id));
  const cell = await getCell(context, teacher, homework.id, cells[0]);
  const { id } = await createFollowUp(context, teacher, homework.id, cells[0]);
  const students = classmates.filter((classmate) =>
    cell.students.some((row) => row.id === classmate.id),
  );
  const followUp = await getAssignment(context, teacher, id);
  await simulateStudents(context, students.slice(1), followUp, { accuracyPercent: 85 });
}

async function seedClosedWork(context, classroom) {
  const { student, classmates } = classroom;
  const homework = await publishWork(context, classroom, {
    type: 'homework',
    title: 'Powers and standard derivatives',
    conceptIds: ['power-rule', 'standard-derivatives'],
    maxLevel: 3,
    questionCount: 6,
    dayCount: 14,
    durationDays: 3,
  });
  await simulateStudents(rewindClock(context, 12), classmates.slice(1), homework);
  await simulateStudents(rewindClock(context, 12), [student], homework, { accuracyPercent: 100 });
  await seedFollowUp(rewindClock(context, 10), classroom, homework);

  const exam = await publishWork(context, classroom, {
    type: 'exam',
    title: 'Differentiation test',
    conceptIds: RULE_CONCEPT_IDS,
    timeLimitMin: 40,
    dayCount: 6,
    durationDays: 1,
  });
  const examContext = freezeClock(context, addMinutes(exam.opensAt, 30));
  await simulateStudents(examContext, classmates.slice(0, -1), exam);
  await simulateStudents(examContext, [student], exam, {
    accuracyPercent: DEMO_STUDENT_ACCURACY_PERCENT,
  });
  await releaseClosedExams(context);
}

/** Uses 2 of the free plan's 3 active assignments, so that the demo teacher can still publish. */
async function seedOpenWork(context, classroom) {
  const { student, classmates } = classroom;
  const homework = await publishWork(context, classroom, {
    type: 'homework',
    title: 'Chain rule practice',
    conceptIds: RULE_CONCEPT_IDS,
    maxLevel: 3,
    questionCount: 8,
    dayCount: 2,
    durationDays: 5,
  });
  await simulateStudents(rewindClock(context, 1), classmates.slice(0, 17), homework);
  await simulateStudents(context, classmates.slice(17, 20), homework, { answerCount: 4 });
  await simulateStudents(context, [student], homework, { answerCount: 2, accuracyPercent: 100 });

  const checkin = await publishWork(context, classroom, {
    type: 'checkin',
    title: 'Daily check-in',
    conceptIds: ['power-rule', 'chain-rule'],
    maxLevel: 2,
    repeat: {
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      until: addDays(context.clock.getNow(), 14).toISOString().slice(0, 10),
    },
    dayCount: 0,
  });
  await simulateStudents(context, classmates.slice(4, 15), checkin);

  await publishWork(context, classroom, {
    type: 'exam',
    state: 'draft',
    title: 'Product and quotient rules test',
    conceptIds: ['product-rule', 'quotient-rule'],
    timeLimitMin: 30,
    dayCount: 0,
    durationDays: 7,
  });
}

/** Gives the demo teacher a class of 24, the demo student among them, with two weeks of work. */
export async function seedClass(context, { teacher, student }) {
  const termStartContext = rewindClock(context, 21);
  const { id: classId, joinCode } = await createClass(termStartContext, teacher, {
    name: 'Year 12 HL',
    curriculum: 'AA_HL',
  });
  await joinClass(termStartContext, student, { code: joinCode, rosterName: 'Maya Thompson' });
  const classmates = await createClassmates(termStartContext, {
    joinCode,
    schoolId: student.schoolId,
  });
  await setExtraTime(termStartContext, teacher, {
    classId,
    studentId: classmates[3].id,
    extraTimePercent: 25,
  });

  const classroom = { teacher, student, classmates, classId };
  await seedClosedWork(context, classroom);
  await simulateClassPractice(context, classmates);
  await seedOpenWork(context, classroom);
}
