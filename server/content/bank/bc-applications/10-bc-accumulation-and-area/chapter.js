import accumulationInContext from './accumulationInContext.js';
import areaInX from './areaInX.js';
import areaInY from './areaInY.js';
import areaWithCrossings from './areaWithCrossings.js';
import averageValue from './averageValue.js';
import motionFromIntegrals from './motionFromIntegrals.js';

export default {
  title: 'Accumulation and area',
  concepts: [
    averageValue,
    motionFromIntegrals,
    accumulationInContext,
    areaInX,
    areaInY,
    areaWithCrossings,
  ],
};
