import exponentialEquations from './exponentialEquations.js';
import integerExponents from './integerExponents.js';
import logarithmLaws from './logarithmLaws.js';
import logarithms from './logarithms.js';
import rationalExponents from './rationalExponents.js';
import standardForm from './standardForm.js';

export default {
  title: 'Exponents and logarithms',
  concepts: [
    standardForm,
    integerExponents,
    rationalExponents,
    logarithms,
    logarithmLaws,
    exponentialEquations,
  ],
};
