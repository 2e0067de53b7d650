import anglesInSolids from './anglesInSolids.js';
import distanceInSpace from './distanceInSpace.js';
import volumeAndSurfaceArea from './volumeAndSurfaceArea.js';

export default {
  title: 'Geometry in three dimensions',
  concepts: [volumeAndSurfaceArea, distanceInSpace, anglesInSolids],
};
