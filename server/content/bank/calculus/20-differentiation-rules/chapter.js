import chainRule from './chainRule.js';

export default { title: 'Differentiation rules', concepts: [chainRule] };
