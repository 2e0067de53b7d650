import factorAndRemainder from './factorAndRemainder.js';
import furtherRationalFunctions from './furtherRationalFunctions.js';
import polynomialGraphs from './polynomialGraphs.js';
import sumAndProductOfRoots from './sumAndProductOfRoots.js';

export default {
  title: 'Polynomial and rational functions',
  concepts: [polynomialGraphs, factorAndRemainder, sumAndProductOfRoots, furtherRationalFunctions],
};
