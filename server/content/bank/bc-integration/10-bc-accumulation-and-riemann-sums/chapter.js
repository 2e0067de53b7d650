import accumulatedChange from './accumulatedChange.js';
import limitsOfSums from './limitsOfSums.js';
import riemannSums from './riemannSums.js';

export default {
  title: 'Accumulation and Riemann sums',
  concepts: [accumulatedChange, riemannSums, limitsOfSums],
};
