import { isAngleQuestion } from '@secantly/domain/questions/questionKinds.js';

import { readDisplayedText } from './readDisplayedText.js';

function listCandidates(question) {
  if (!isAngleQuestion(question)) {
    return question.options.map(({ text, isCorrect }) => ({
      option: readDisplayedText(text),
      isCorrect,
    }));
  }
  return [question.correctAnswer, ...question.params.rules].map(({ angleDegrees }, index) => ({
    option: { text: `${angleDegrees} degrees`, angleRadians: (angleDegrees * Math.PI) / 180 },
    isCorrect: index === 0,
  }));
}

/**
 * Runs the template's `verify` on the displayed text of every option. It must accept the correct
 * answer and refuse each distractor, and it never sees the drawn parameters or `isCorrect`.
 */
export function checkCorrectAnswer(question, template) {
  if (!template.verify) {
    return template.verification === 'independent-solve'
      ? []
      : ["has neither verify nor verification: 'independent-solve'"];
  }
  const { figure, secant, solid } = question.params;
  const stem = { ...readDisplayedText(question.stem), figure, secant, solid };
  return listCandidates(question).flatMap(({ option, isCorrect }) => {
    try {
      if (template.verify(stem, option) === isCorrect) return [];
      return [
        `verify ${isCorrect ? 'refuses the correct answer' : 'accepts the distractor'} ${option.text}`,
      ];
    } catch (error) {
      return [`verify throws for option ${option.text}: ${error.message}`];
    }
  });
}
