import exponentialAndLogGraphs from './exponentialAndLogGraphs.js';
import graphTransformations from './graphTransformations.js';
import reciprocalFunctions from './reciprocalFunctions.js';
import solvingEquations from './solvingEquations.js';

export default {
  title: 'Function families and transformations',
  concepts: [reciprocalFunctions, exponentialAndLogGraphs, solvingEquations, graphTransformations],
};
