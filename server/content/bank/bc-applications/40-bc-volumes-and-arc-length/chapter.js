import arcLength from './arcLength.js';
import discMethod from './discMethod.js';
import discsAboutOtherLines from './discsAboutOtherLines.js';
import squareCrossSections from './squareCrossSections.js';
import triangularCrossSections from './triangularCrossSections.js';
import washerMethod from './washerMethod.js';
import washersAboutOtherLines from './washersAboutOtherLines.js';

export default {
  title: 'Volumes and arc length',
  concepts: [
    squareCrossSections,
    triangularCrossSections,
    discMethod,
    discsAboutOtherLines,
    washerMethod,
    washersAboutOtherLines,
    arcLength,
  ],
};
