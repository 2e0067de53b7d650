import equationsOfLines from './equationsOfLines.js';
import equationsOfPlanes from './equationsOfPlanes.js';
import pairsOfLines from './pairsOfLines.js';
import planeIntersections from './planeIntersections.js';

export default {
  title: 'Lines and planes in space',
  concepts: [equationsOfLines, pairsOfLines, equationsOfPlanes, planeIntersections],
};
