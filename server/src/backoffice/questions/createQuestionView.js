import { isAngleQuestion } from '@secantly/domain/questions/questionKinds.js';
import { checkFigure } from '@secantly/domain/questions/validation/checkFigure.js';
import { checkWidgetParams } from '@secantly/domain/questions/validation/checkWidgetParams.js';

import { createWidgetFigure } from './createWidgetFigure.js';

const formatAngle = ({ angleDegrees }) =>
  Number.isFinite(angleDegrees) ? `${angleDegrees}°` : '?';

function listChoices(question) {
  if (!isAngleQuestion(question)) {
    return question.options.map((option, index) => ({
      ...option,
      name: 'ABCD'[index],
      key: option.id,
    }));
  }
  return [
    { name: formatAngle(question.correctAnswer), isCorrect: true },
    ...question.params.rules.map((rule) => ({
      ...rule,
      name: formatAngle(rule),
      key: rule.misconceptionId,
    })),
    { name: 'Other', key: null, isFallback: true },
  ];
}

/** Returns what the templates draw. A figure or a widget that fails its checks is left out. */
export function createQuestionView(question, misconceptions) {
  const { statistics, params } = question;
  const choices = listChoices(question).map((choice) => ({
    ...choice,
    misconception: misconceptions.find(({ id }) => id === choice.misconceptionId),
    statistics: choice.isCorrect
      ? statistics && { share: statistics.correctShare }
      : statistics?.getDistractorStatistics(choice.key),
  }));
  const isWidgetValid = checkWidgetParams(question).length === 0;
  return {
    ...question,
    choices,
    params: checkFigure(question).length === 0 ? params : { ...params, figure: undefined },
    widgetFigure: isWidgetValid ? createWidgetFigure(question) : undefined,
  };
}
