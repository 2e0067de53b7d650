import eulersMethod from './eulersMethod.js';
import modellingWithEquations from './modellingWithEquations.js';
import slopeFields from './slopeFields.js';
import verifyingSolutions from './verifyingSolutions.js';

export default {
  title: 'Equations and slope fields',
  concepts: [modellingWithEquations, verifyingSolutions, slopeFields, eulersMethod],
};
