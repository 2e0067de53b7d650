import arithmeticSequences from './arithmeticSequences.js';
import arithmeticSeries from './arithmeticSeries.js';
import compoundInterest from './compoundInterest.js';
import geometricSequences from './geometricSequences.js';
import geometricSeries from './geometricSeries.js';
import infiniteGeometricSeries from './infiniteGeometricSeries.js';

export default {
  title: 'Sequences and series',
  concepts: [
    arithmeticSequences,
    arithmeticSeries,
    geometricSequences,
    geometricSeries,
    infiniteGeometricSeries,
    compoundInterest,
  ],
};
