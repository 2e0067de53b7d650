import choosingTechniques from './choosingTechniques.js';
import improperIntegrals from './improperIntegrals.js';
import integrationByParts from './integrationByParts.js';
import partialFractions from './partialFractions.js';

export default {
  title: 'Advanced integration techniques',
  concepts: [integrationByParts, partialFractions, improperIntegrals, choosingTechniques],
};
