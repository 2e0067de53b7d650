import ambiguousCase from './ambiguousCase.js';
import arcsAndSectors from './arcsAndSectors.js';
import radianMeasure from './radianMeasure.js';
import unitCircle from './unitCircle.js';

export default {
  title: 'Radians and the unit circle',
  concepts: [radianMeasure, arcsAndSectors, unitCircle, ambiguousCase],
};
