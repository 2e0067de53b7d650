import accumulationFunctions from './accumulationFunctions.js';
import accumulationGraphs from './accumulationGraphs.js';
import evaluatingIntegrals from './evaluatingIntegrals.js';
import integralProperties from './integralProperties.js';

export default {
  title: 'The Fundamental Theorem',
  concepts: [accumulationFunctions, accumulationGraphs, integralProperties, evaluatingIntegrals],
};
