import quadraticTrigEquations from './quadraticTrigEquations.js';
import trigEquations from './trigEquations.js';
import trigGraphs from './trigGraphs.js';
import trigIdentities from './trigIdentities.js';

export default {
  title: 'Trigonometric functions and equations',
  concepts: [trigIdentities, trigGraphs, trigEquations, quadraticTrigEquations],
};
