import furtherDerivatives from './furtherDerivatives.js';
import implicitDifferentiation from './implicitDifferentiation.js';
import optimisationOnInterval from './optimisationOnInterval.js';
import relatedRates from './relatedRates.js';

export default {
  title: 'Further differentiation',
  concepts: [implicitDifferentiation, relatedRates, optimisationOnInterval, furtherDerivatives],
};
