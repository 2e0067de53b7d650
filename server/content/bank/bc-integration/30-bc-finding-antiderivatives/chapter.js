import basicAntiderivatives from './basicAntiderivatives.js';
import rewritingIntegrands from './rewritingIntegrands.js';
import substitution from './substitution.js';

export default {
  title: 'Finding antiderivatives',
  concepts: [basicAntiderivatives, substitution, rewritingIntegrands],
};
