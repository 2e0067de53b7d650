import correlation from './correlation.js';
import regressionOfXOnY from './regressionOfXOnY.js';
import regressionOfYOnX from './regressionOfYOnX.js';

export default {
  title: 'Correlation and regression',
  concepts: [correlation, regressionOfYOnX, regressionOfXOnY],
};
