import chainRule from './chainRule.js';
import powerRule from './powerRule.js';
import productRule from './productRule.js';
import quotientRule from './quotientRule.js';
import standardDerivatives from './standardDerivatives.js';

export default {
  title: 'Differentiation rules',
  concepts: [powerRule, standardDerivatives, chainRule, productRule, quotientRule],
};
