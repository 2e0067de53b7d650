import integerExponents from './integerExponents.js';
import logarithms from './logarithms.js';
import rationalExponents from './rationalExponents.js';
import standardForm from './standardForm.js';

export default {
  title: 'Exponents and logarithms',
  concepts: [standardForm, integerExponents, rationalExponents, logarithms],
};
