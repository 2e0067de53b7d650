/** Topic titles by directory name under `bank/`, in teaching order. */
export const TOPIC_TITLES = {
  algebra: 'Number and algebra',
  functions: 'Functions',
  geometry: 'Geometry and trigonometry',
  statistics: 'Statistics and probability',
  calculus: 'Calculus',
  'bc-integration': 'Integration and accumulation of change',
  'bc-differential-equations': 'Differential equations',
  'bc-applications': 'Applications of integration',
  'bc-parametric': 'Parametric, polar and vector-valued functions',
  'bc-series': 'Infinite sequences and series',
};
