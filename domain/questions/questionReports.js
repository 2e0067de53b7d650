export const MAX_REPORT_COMMENT_LENGTH = 500;

/** The reasons that a student can pick, with the words that the app and the back office show. */
export const REPORT_REASON_LABELS = {
  wrong_answer: 'The marked answer is wrong',
  unclear_question: 'The question is unclear',
  wrong_explanation: 'The explanation does not fit',
  display_problem: 'It does not display properly',
  other: 'Something else',
};
