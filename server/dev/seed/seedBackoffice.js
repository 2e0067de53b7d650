import { saveDraft } from '../../src/backoffice/editor/draftService.js';
import { setReviewerFlag } from '../../src/backoffice/session/setReviewerFlag.js';
import { selectPracticeQuestions } from '../../src/content/contentQueries.js';
import { reportQuestion } from '../../src/reports/reportService.js';
import { createDemoUser, DEMO_LOGINS } from './demoAccounts.js';

const QUESTION_FIELDS = {
  conceptId: 'chain-rule',
  level: '2',
  kind: 'mcq',
  questionPool: 'practice',
  stem: "Find $f'(x)$ when\n$$f(x) = \\sin(3x^2)$$",
  solution: "$u = 3x^2$, so $u' = 6x$\n\n$f'(x) = u'\\cos(u) = 6x\\cos(3x^2)$",
  correctIndex: '2',
  'options.0.text': '$3x^2\\cos(3x^2)$',
  'options.0.misconceptionId': 'chain-rule.innerFunctionMultiplied',
  'options.1.text': '$\\cos(3x^2)$',
  'options.1.misconceptionId': 'chain-rule.innerDerivativeOmitted',
  'options.2.text': '$6x\\cos(3x^2)$',
  'options.3.text': '$\\cos(6x)$',
  'options.3.misconceptionId': 'chain-rule.insideReplaced',
};

async function createReviewer(context, account) {
  const user = await createDemoUser(context, account);
  await setReviewerFlag(context, user.email, true);
  return user;
}

/** Creates two reviewers, a question that waits for the first one's approval, and a report. */
export async function seedBackoffice(context, student) {
  await createReviewer(context, DEMO_LOGINS.reviewer);
  const author = await createReviewer(context, DEMO_LOGINS.author);
  await saveDraft(context, author, { fields: QUESTION_FIELDS, isSubmitting: true });

  const [question] = await selectPracticeQuestions(context.pool, {
    conceptIds: ['chain-rule'],
    level: 3,
  });
  await reportQuestion(context, student, {
    questionId: question.id,
    reason: 'wrong_explanation',
    comment: 'I did use the chain rule, but I lost a sign.',
  });
}
