import equationsOfLines from './equationsOfLines.js';
import gradientAndIntercepts from './gradientAndIntercepts.js';
import parallelAndPerpendicular from './parallelAndPerpendicular.js';

export default {
  title: 'Straight lines',
  concepts: [gradientAndIntercepts, equationsOfLines, parallelAndPerpendicular],
};
