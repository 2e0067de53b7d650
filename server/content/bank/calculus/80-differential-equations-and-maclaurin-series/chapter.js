import eulersMethod from './eulersMethod.js';
import homogeneousEquations from './homogeneousEquations.js';
import integratingFactor from './integratingFactor.js';
import maclaurinSeries from './maclaurinSeries.js';
import separableEquations from './separableEquations.js';

export default {
  title: 'Differential equations and series',
  concepts: [
    eulersMethod,
    separableEquations,
    homogeneousEquations,
    integratingFactor,
    maclaurinSeries,
  ],
};
