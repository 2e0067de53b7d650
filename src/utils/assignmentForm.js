import {
  getQuestionPool,
  MAX_TITLE_LENGTH,
  QUESTION_COUNT_LIMITS,
} from '@secantly/domain/rules/assignmentFields.js';
import { MAX_QUESTION_LEVEL } from '@secantly/domain/rules/levels.js';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';
import { subMinutes } from 'date-fns/subMinutes';

const DEFAULT_DUE_TIMES = {
  homework: { dayCount: 7, hours: 20 },
  exam: { dayCount: 1, hours: 16 },
};
const DEFAULT_TIME_LIMIT_MIN = 30;
const DEFAULT_REPEAT_DAY_COUNT = 14;
const TITLE_SUFFIXES = { homework: 'practice', exam: 'exam', checkin: 'check-in' };

/**
 * Returns the form's initial values. A null `title`, `dueAt` or `questionCount` follows the other
 * values until the teacher sets it. Picked questions are kept per pool, so a change of type loses none.
 */
export function createFormValues({ classId, concepts = [] }) {
  return {
    classId,
    type: 'homework',
    source: 'concepts',
    concepts,
    previewsByPool: { practice: [], exam: [] },
    minLevel: 1,
    maxLevel: MAX_QUESTION_LEVEL,
    questionCount: null,
    title: null,
    dueAt: null,
    timeLimitMin: DEFAULT_TIME_LIMIT_MIN,
    repeat: null,
  };
}

export function createRepeat(now) {
  const until = lightFormat(addDays(now, DEFAULT_REPEAT_DAY_COUNT), 'yyyy-MM-dd');
  return { weekdays: [1, 2, 3, 4, 5], until };
}

/** Returns each question of an AssignmentDetail as `{ question, concept, misconceptions }`. */
export function listQuestionPreviews({ questions, concepts, misconceptions }) {
  return questions.map((question) => ({
    question,
    concept: concepts.find(({ id }) => id === question.conceptId),
    misconceptions,
  }));
}

export function convertDraftToValues(draft) {
  const { classId, type, title, selection, repeat } = draft;
  const values = createFormValues({ classId });
  const { conceptIds = [], ...selectionValues } = selection ?? {};
  const draftValues = {
    ...values,
    ...selectionValues,
    type,
    repeat,
    source: selection ? 'concepts' : 'questions',
    concepts: draft.concepts.filter(({ id }) => conceptIds.includes(id)),
    ...replacePickedPreviews({ ...values, type }, selection ? [] : listQuestionPreviews(draft)),
    dueAt: type === 'checkin' ? null : draft.dueAt,
    timeLimitMin: draft.timeLimitMin ?? DEFAULT_TIME_LIMIT_MIN,
  };
  return { ...draftValues, title: title === getDefaultTitle(draftValues) ? null : title };
}

export const getPickedPreviews = ({ previewsByPool, type }) =>
  previewsByPool[getQuestionPool(type)];

/** Returns the change to `values` that makes `previews` the picked questions. */
export function replacePickedPreviews({ previewsByPool, type }, previews) {
  return { previewsByPool: { ...previewsByPool, [getQuestionPool(type)]: previews } };
}

export function isQuestionPicked(values, questionId) {
  return getPickedPreviews(values).some(({ question }) => question.id === questionId);
}

/** Returns the change to `values` that picks the question of `preview`, or removes it. */
export function togglePickedPreview(values, preview) {
  const previews = getPickedPreviews(values);
  const otherPreviews = previews.filter(({ question }) => question.id !== preview.question.id);
  return replacePickedPreviews(
    values,
    otherPreviews.length < previews.length ? otherPreviews : [...previews, preview],
  );
}

function getDefaultTitle(values) {
  const concepts =
    values.source === 'concepts'
      ? values.concepts
      : getPickedPreviews(values).map(({ concept }) => concept);
  const [firstTitle, ...otherTitles] = new Set(concepts.map(({ title }) => title));
  if (!firstTitle) return '';
  const suffix =
    otherTitles.length > 0 ? `and ${otherTitles.length} more` : TITLE_SUFFIXES[values.type];
  return `${firstTitle} ${suffix}`.slice(0, MAX_TITLE_LENGTH);
}

function getDefaultDueAt(type, now) {
  const { dayCount, hours } = DEFAULT_DUE_TIMES[type];
  return set(addDays(now, dayCount), {
    hours,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  }).toISOString();
}

/** Suggests an extension: a day later, or tomorrow for overdue work, at the same time of day. */
export function getExtendedDueAt({ type, dueAt }, now) {
  // A check-in's `dueAt` is 00:00 of the day after its own.
  const currentDueAt = subMinutes(dueAt, type === 'checkin' ? 1 : 0);
  return addDays(currentDueAt, 1 + Math.max(0, differenceInCalendarDays(now, currentDueAt)));
}

function getQuestionFields(values) {
  const { source, type, concepts, minLevel, maxLevel, questionCount } = values;
  if (source === 'questions')
    return { questionIds: getPickedPreviews(values).map(({ question }) => question.id) };
  return {
    conceptIds: concepts.map(({ id }) => id),
    minLevel,
    maxLevel,
    questionCount: questionCount ?? QUESTION_COUNT_LIMITS[type].default,
  };
}

/** Returns the API's AssignmentFields for the form's values, with the defaults filled in. */
export function convertValuesToFields(values, now) {
  const { classId, type, title, dueAt, timeLimitMin, repeat } = values;
  return {
    classId,
    type,
    title: title ?? getDefaultTitle(values),
    ...getQuestionFields(values),
    ...(type === 'checkin' ? { repeat } : { dueAt: dueAt ?? getDefaultDueAt(type, now) }),
    ...(type === 'exam' && { timeLimitMin }),
  };
}
