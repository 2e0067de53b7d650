import derivativeAsRate from './derivativeAsRate.js';
import estimatingLimits from './estimatingLimits.js';
import gradientAsLimit from './gradientAsLimit.js';

export default {
  title: 'Limits and rates of change',
  concepts: [estimatingLimits, gradientAsLimit, derivativeAsRate],
};
