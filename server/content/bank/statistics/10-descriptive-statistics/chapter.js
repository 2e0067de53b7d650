import averages from './averages.js';
import boxPlots from './boxPlots.js';
import cumulativeFrequency from './cumulativeFrequency.js';
import histograms from './histograms.js';
import sampling from './sampling.js';
import spread from './spread.js';

export default {
  title: 'Descriptive statistics',
  concepts: [sampling, averages, histograms, spread, cumulativeFrequency, boxPlots],
};
