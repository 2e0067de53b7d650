import discriminant from './discriminant.js';
import quadraticEquations from './quadraticEquations.js';
import quadraticForms from './quadraticForms.js';
import quadraticInequalities from './quadraticInequalities.js';

export default {
  title: 'Quadratic functions',
  concepts: [quadraticForms, quadraticEquations, quadraticInequalities, discriminant],
};
