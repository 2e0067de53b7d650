import areaBetweenPolarCurves from './areaBetweenPolarCurves.js';
import parametricArcLength from './parametricArcLength.js';
import planarMotion from './planarMotion.js';
import polarArea from './polarArea.js';
import vectorFunctionIntegrals from './vectorFunctionIntegrals.js';

export default {
  title: 'Parametric, vector and polar integrals',
  concepts: [
    parametricArcLength,
    vectorFunctionIntegrals,
    planarMotion,
    polarArea,
    areaBetweenPolarCurves,
  ],
};
