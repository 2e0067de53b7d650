import cosineRule from './cosineRule.js';
import elevationAndBearings from './elevationAndBearings.js';
import rightTriangleRatios from './rightTriangleRatios.js';
import sineRule from './sineRule.js';

export default {
  title: 'Triangle trigonometry',
  concepts: [rightTriangleRatios, sineRule, cosineRule, elevationAndBearings],
};
