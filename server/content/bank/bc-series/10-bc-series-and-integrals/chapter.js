import integralsFromSeries from './integralsFromSeries.js';
import integralTest from './integralTest.js';
import termByTermIntegration from './termByTermIntegration.js';

export default {
  title: 'Series and integrals',
  concepts: [integralTest, termByTermIntegration, integralsFromSeries],
};
