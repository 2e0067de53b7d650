import binomialSeries from './binomialSeries.js';
import combinations from './combinations.js';
import partialFractions from './partialFractions.js';
import permutations from './permutations.js';

export default {
  title: 'Counting, series and partial fractions',
  concepts: [permutations, combinations, binomialSeries, partialFractions],
};
