import argandDiagram from './argandDiagram.js';
import complexArithmetic from './complexArithmetic.js';
import complexRoots from './complexRoots.js';
import conjugateRoots from './conjugateRoots.js';
import deMoivresTheorem from './deMoivresTheorem.js';
import polarForm from './polarForm.js';

export default {
  title: 'Complex numbers',
  concepts: [
    complexArithmetic,
    argandDiagram,
    polarForm,
    conjugateRoots,
    deMoivresTheorem,
    complexRoots,
  ],
};
