import exponentialModels from './exponentialModels.js';
import logisticModels from './logisticModels.js';
import separationOfVariables from './separationOfVariables.js';

export default {
  title: 'Solving differential equations',
  concepts: [separationOfVariables, exponentialModels, logisticModels],
};
