import {
  MAX_REPEAT_DAYS,
  MAX_TIME_LIMIT_MIN,
  QUESTION_COUNT_LIMITS,
} from '@secantly/domain/rules/assignmentFields.js';
import {
  FREE_ACTIVE_ASSIGNMENT_LIMIT,
  FREE_CLASS_LIMIT,
} from '@secantly/domain/rules/classLimits.js';

const MESSAGES_BY_CODE = {
  network_error: 'We can’t reach Secantly. Check your connection and try again.',
  too_many_requests: 'Too many tries. Wait a few minutes, then try again.',
  invalid_request: 'Something you entered isn’t right. Check it and try again.',
  forbidden: 'Your account can’t do this.',
  not_found: 'This is no longer available.',
  storage_full: 'There is no room for this. Remove a downloaded chapter and try again.',

  purchase_failed: 'The purchase didn’t go through, and you haven’t been charged.',
  store_unavailable: 'Plans can’t be bought in this version of Secantly.',
  invalid_receipt: 'We couldn’t confirm that purchase for this account.',
  receipt_in_use: 'That purchase belongs to another Secantly account.',
  nothing_to_restore: 'We found no purchase to restore.',

  class_code_not_found: 'Code not found',
  join_needs_student: 'Sign in as a student to join a class.',
  class_full: 'This class is full. Let your teacher know.',

  link_code_not_found: 'Code not found. Check it with your child and try again.',
  link_code_expired: 'This code has expired. Ask your child for a new one.',
  link_code_used: 'This code has already been used. Ask your child for a new one.',
  image_share_failed: 'We couldn’t share the picture. Please try again.',

  email_taken: 'This e-mail address already has an account. Sign in instead.',
  invalid_credentials: 'That e-mail address and password don’t match.',
  wrong_password: 'That password isn’t right.',
  invalid_sign_in_code: 'That code is wrong, used or expired. Check it, or send a new one.',
  codes_unavailable:
    'Sign-in codes are unavailable, because this Secantly service can’t send e-mail. Ask whoever runs it for help.',
  provider_denied: 'The sign-in was declined.',
  provider_failed: 'That sign-in service isn’t working just now. Try again later.',
  provider_flow_expired: 'That sign-in has expired. Please start it again.',
  provider_mismatch: 'That sign-in belongs to a different account.',

  class_limit_reached: `The free plan holds ${FREE_CLASS_LIMIT} class. Archive the one you have, or upgrade for as many as you teach.`,
  assignment_limit_reached: `The free plan holds ${FREE_ACTIVE_ASSIGNMENT_LIMIT} active assignments. Close one, or upgrade for as many as you need.`,
  class_archived: 'This class is archived. Restore it first.',
  title_required: 'Give this a title.',
  no_questions: 'There are no questions yet. Choose a concept or a question, or widen the levels.',
  too_many_questions: `An assignment holds up to ${QUESTION_COUNT_LIMITS.homework.max} questions.`,
  checkin_question_count: `A check-in has ${QUESTION_COUNT_LIMITS.checkin.min} to ${QUESTION_COUNT_LIMITS.checkin.max} questions.`,
  question_unavailable: 'One of these questions has been withdrawn. Pick the questions again.',
  due_date_in_past: 'That time has passed. Choose a later one.',
  due_date_too_late: 'Choose a date within the next year.',
  due_date_not_later: 'Choose a time after the current due date.',
  invalid_time_limit: `Set a time limit from 1 to ${MAX_TIME_LIMIT_MIN} minutes.`,
  repeat_has_no_days: 'None of these weekdays falls before the last day.',
  repeat_too_long: `A check-in can repeat for up to ${MAX_REPEAT_DAYS} days.`,
  not_a_draft: 'This is already published, so it can’t be changed.',
  exam_closed: 'This exam has closed.',
  last_question: 'This is the only question left, so it has to stay.',
  exam_open: 'You can assign a follow-up once this exam has closed.',
  no_misconception: 'These answers share no misconception, so there is no follow-up for them.',
  no_students: 'No student in the class has made this mistake.',
  follow_up_exists: 'All of these students have a follow-up to do.',
  no_follow_up_questions: 'No practice question tests this misconception yet.',
};

/** Turns any error into text for the user. */
export function getErrorMessage(error) {
  return MESSAGES_BY_CODE[error?.code] ?? 'Something went wrong on our side. Please try again.';
}
