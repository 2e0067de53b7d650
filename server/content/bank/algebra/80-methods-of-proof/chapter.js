import contradiction from './contradiction.js';
import counterexamples from './counterexamples.js';
import inductionDivisibility from './inductionDivisibility.js';
import inductionSums from './inductionSums.js';

export default {
  title: 'Methods of proof',
  concepts: [counterexamples, contradiction, inductionSums, inductionDivisibility],
};
