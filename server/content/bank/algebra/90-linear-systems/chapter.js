import classifyingSystems from './classifyingSystems.js';
import generalSolutions from './generalSolutions.js';
import solvingSystems from './solvingSystems.js';

export default {
  title: 'Systems of linear equations',
  concepts: [solvingSystems, classifyingSystems, generalSolutions],
};
