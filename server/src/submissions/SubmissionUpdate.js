import { isExamAnswerLate } from '@secantly/domain/rules/examTiming.js';

import { getAssignmentState } from '../assignments/assignmentRules.js';
import { indexById } from '../collections.js';
import { upsertAnswers } from './answerQueries.js';

/** Decides which attempts of a locked student's batch count as answers, then saves those. */
export class SubmissionUpdate {
  #studentId;
  #assignmentsById;
  #now;
  #answers = new Map();

  /** @param {object[]} assignments from `selectAnswerableAssignments` */
  constructor(studentId, assignments, now) {
    this.#studentId = studentId;
    this.#assignmentsById = indexById(assignments);
    this.#now = now;
  }

  /** Returns why an attempt cannot belong to its assignment, or null. */
  findRejectionReason({ source, assignmentId, questionId }) {
    const assignment = this.#assignmentsById.get(assignmentId);
    const isAssigned =
      source === 'assignment' &&
      assignment?.questionIds.includes(questionId) &&
      getAssignmentState(assignment, this.#now) !== 'scheduled';
    if (!isAssigned) return 'question_not_assigned';
    return assignment.type === 'exam' && !assignment.deadlineAt ? 'exam_not_started' : null;
  }

  /** @returns {{ isExam: boolean, isSecret: boolean }} `isSecret` until the exam is released */
  addAttempt(attempt) {
    const assignment = this.#assignmentsById.get(attempt.assignmentId);
    const isExam = assignment.type === 'exam';
    if (isExam) this.#addExamAnswer(assignment, attempt);
    else this.#addFirstAnswer(assignment, attempt);
    return { isExam, isSecret: isExam && assignment.isReleasePending };
  }

  /** The last answer received wins. The release ends scoring even if this server's clock is slow. */
  #addExamAnswer(exam, attempt) {
    const isLate = !exam.isReleasePending || isExamAnswerLate(exam, this.#now);
    this.#answers.set(`${exam.id} ${attempt.questionId}`, { ...attempt, isLate });
  }

  /** Lateness follows `at`, so an answer given offline before the close counts when it syncs. */
  #addFirstAnswer(assignment, attempt) {
    const key = `${assignment.id} ${attempt.questionId}`;
    if (this.#answers.has(key) || assignment.answeredQuestionIds.includes(attempt.questionId)) {
      return;
    }
    this.#answers.set(key, { ...attempt, isLate: attempt.at >= assignment.closesAt });
  }

  /** Issues its query at once, because the caller pipelines COMMIT behind it. */
  save(client) {
    if (this.#answers.size === 0) return null;
    return upsertAnswers(client, this.#studentId, [...this.#answers.values()], this.#now);
  }
}
