const TOPIC_APPEARANCES = {
  'Number and algebra': { symbol: 'Σ', tone: 'info' },
  Functions: { symbol: 'ƒ', tone: 'success' },
  'Geometry and trigonometry': { symbol: 'θ', tone: 'energy' },
  'Statistics and probability': { symbol: 'σ', tone: 'danger' },
  Calculus: { symbol: '∫', tone: 'primary' },
  'Integration and accumulation of change': { symbol: '∫', tone: 'primary' },
  'Differential equations': { symbol: 'y′', tone: 'success' },
  'Applications of integration': { symbol: 'π', tone: 'danger' },
  'Parametric, polar and vector-valued functions': { symbol: 'θ', tone: 'energy' },
  'Infinite sequences and series': { symbol: 'Σ', tone: 'info' },
};

export function getTopicAppearance(topic) {
  return TOPIC_APPEARANCES[topic] ?? { symbol: 'x', tone: 'neutral' };
}
