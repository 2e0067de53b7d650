import continuityAndDifferentiability from './continuityAndDifferentiability.js';
import firstPrinciples from './firstPrinciples.js';
import higherDerivatives from './higherDerivatives.js';
import lhopitalsRule from './lhopitalsRule.js';

export default {
  title: 'Limits and first principles',
  concepts: [continuityAndDifferentiability, firstPrinciples, higherDerivatives, lhopitalsRule],
};
