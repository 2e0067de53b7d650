import functionInequalities from './functionInequalities.js';
import modulusEquations from './modulusEquations.js';
import relatedGraphs from './relatedGraphs.js';
import symmetryAndInverses from './symmetryAndInverses.js';

export default {
  title: 'Symmetry, inequalities and modulus',
  concepts: [symmetryAndInverses, functionInequalities, relatedGraphs, modulusEquations],
};
