import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { isMastered } from './conceptSummaries';
import { formatCount } from './formatText';

const HIGHLIGHT_COUNT = 3;
const STATISTIC_COUNT = 3;

function formatHeadline({ week }, masteredCount) {
  if (week.levelUpCount > 0)
    return `climbed ${formatCount(week.levelUpCount, 'level')} in maths this week`;
  if (masteredCount > 0) return `has mastered ${formatCount(masteredCount, 'maths concept')}`;
  return 'is on the way to mastering maths';
}

/** A figure of 0 is not an achievement, so the next one takes its place. */
function listStatistics({ week, concepts }, masteredCount) {
  const dayCount = week.days.filter(({ minutes }) => minutes > 0).length;
  return [
    [masteredCount, 'concept', 'mastered'],
    [week.minutes, 'minute', 'this week'],
    [dayCount, 'day', 'of practice'],
    [concepts.length, 'concept', 'practised'],
  ]
    .filter(([value]) => value > 0)
    .slice(0, STATISTIC_COUNT)
    .map(([value, noun, detail]) => ({
      value,
      label: `${noun}${value === 1 ? '' : 's'}\n${detail}`,
    }));
}

/** Selects what may leave the family: the display name and achievements. */
export function getProgressCardContent(childProgress) {
  const { displayName, concepts, week } = childProgress;
  const masteredCount = concepts.filter(isMastered).length;
  return {
    name: displayName,
    weekLabel: `Week of ${format(parseISO(week.days[0].date), 'd MMM yyyy')}`,
    headline: formatHeadline(childProgress, masteredCount),
    statistics: listStatistics(childProgress, masteredCount),
    highlights: [...concepts]
      .sort((first, second) => second.level - first.level)
      .slice(0, HIGHLIGHT_COUNT),
  };
}
