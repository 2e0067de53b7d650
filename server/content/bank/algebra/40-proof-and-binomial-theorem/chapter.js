import binomialExpansion from './binomialExpansion.js';
import binomialTerms from './binomialTerms.js';
import deductiveProof from './deductiveProof.js';

export default {
  title: 'Proof and the binomial theorem',
  concepts: [deductiveProof, binomialExpansion, binomialTerms],
};
