import conditionalProbability from './conditionalProbability.js';
import sampleSpaces from './sampleSpaces.js';
import successiveEvents from './successiveEvents.js';
import vennDiagrams from './vennDiagrams.js';

export default {
  title: 'Probability',
  concepts: [sampleSpaces, vennDiagrams, successiveEvents, conditionalProbability],
};
