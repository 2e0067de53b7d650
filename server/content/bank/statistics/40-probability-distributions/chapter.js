import binomialDistribution from './binomialDistribution.js';
import discreteRandomVariables from './discreteRandomVariables.js';
import normalDistribution from './normalDistribution.js';
import standardisation from './standardisation.js';

export default {
  title: 'Probability distributions',
  concepts: [discreteRandomVariables, binomialDistribution, normalDistribution, standardisation],
};
