import bayesTheorem from './bayesTheorem.js';
import continuousAverages from './continuousAverages.js';
import densityFunctions from './densityFunctions.js';
import discreteVariance from './discreteVariance.js';

export default {
  title: 'Bayes’ theorem and random variables',
  concepts: [bayesTheorem, discreteVariance, densityFunctions, continuousAverages],
};
