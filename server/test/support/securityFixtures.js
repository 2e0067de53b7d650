import { createAssignmentAttempt, createAssignmentFields, getInstantAfter } from './classes.js';

/** These take no id of a user's resource, so they can only reach the caller's own data. */
export const CALLER_SCOPED_OPERATION_IDS = [
  'changePassword',
  'createClass',
  'createLinkCode',
  'deleteCurrentUser',
  'exportCurrentUser',
  'getCurrentUser',
  'getLeaderboard',
  'getParentLinks',
  'getProgress',
  'joinClass',
  'listAttempts',
  'listChildren',
  'listClasses',
  'listConcepts',
  'listJoinedClasses',
  'listMistakes',
  'listQuestions',
  'listStudentAssignments',
  'redeemLinkCode',
  'redeemReceipt',
  'reportQuestion',
  'signOut',
  'updateCurrentUser',
];

/** Ids of what belongs to no user. */
export const PUBLIC_ID_NAMES = ['chapterId', 'conceptId', 'questionId', 'schoolId'];

const createCell = ({ misconceptionId }) => ({ conceptId: 'chain-rule', misconceptionId });
const useDraft = ({ draft }) => ({ ids: { assignmentId: draft.id } });
const useExam = ({ exam }) => ({ ids: { assignmentId: exam.id } });
const useDefaultIds = () => ({});

/**
 * For each operation that takes an id, a function from `createPopulatedAccounts`' result to a request
 * that its owner may send: `{ ids, query, body }`. `isRefusal(response)` replaces the expected 404.
 */
export const REQUEST_FACTORIES = {
  closeAssignment: useDefaultIds,
  copyAssignment: ({ schoolClass }) => ({ body: { classId: schoolClass.id } }),
  createAssignment: (accounts) => ({ body: createAssignmentFields(accounts) }),
  createFollowUp: (accounts) => ({ body: createCell(accounts) }),
  deleteDraft: useDraft,
  exportResults: useDefaultIds,
  extendAssignment: () => ({ body: { dueAt: getInstantAfter(7 * 24 * 60) } }),
  getAssignment: useDefaultIds,
  getChildProgress: useDefaultIds,
  getClass: useDefaultIds,
  getInsights: useDefaultIds,
  getInsightsCell: (accounts) => ({ query: createCell(accounts) }),
  getStudentAssignment: useDefaultIds,
  getStudentResults: useDefaultIds,
  leaveClass: useDefaultIds,
  listAssignments: ({ schoolClass }) => ({ query: { classId: schoolClass.id } }),
  previewQuestions: () => ({ query: { conceptId: 'chain-rule', type: 'homework' } }),
  publishAssignment: useDraft,
  recordAttempts: ({ homework }) => ({
    body: {
      attempts: [createAssignmentAttempt(homework, homework.questions[1], { isCorrect: true })],
    },
    isRefusal: ({ body }) => body.results[0].status === 'rejected',
  }),
  removeStudent: useDefaultIds,
  replaceDraft: (accounts) => ({
    ...useDraft(accounts),
    body: createAssignmentFields(accounts, { state: 'draft' }),
  }),
  replaceJoinCode: useDefaultIds,
  startAssignment: useDefaultIds,
  submitExam: useExam,
  unlinkChild: useDefaultIds,
  unlinkParent: useDefaultIds,
  updateAssignmentQuestion: () => ({ body: { isDropped: true } }),
  updateClass: () => ({ body: { name: 'Renamed' } }),
  updateExtraTime: () => ({ body: { extraTimePercent: 25 } }),
};

/** Returns the value of each path parameter and id field, unless a request's `ids` replace it. */
export function getDefaultIds({ schoolClass, homework, student, parent }) {
  return {
    assignmentId: homework.id,
    classId: schoolClass.id,
    parentId: parent.user.id,
    questionId: homework.questions[0].id,
    studentId: student.user.id,
  };
}
