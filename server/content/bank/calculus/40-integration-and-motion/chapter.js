import antiderivatives from './antiderivatives.js';
import areasByIntegration from './areasByIntegration.js';
import definiteIntegrals from './definiteIntegrals.js';
import kinematics from './kinematics.js';
import reverseChainRule from './reverseChainRule.js';
import standardIntegrals from './standardIntegrals.js';

export default {
  title: 'Integration and motion',
  concepts: [
    antiderivatives,
    standardIntegrals,
    reverseChainRule,
    definiteIntegrals,
    areasByIntegration,
    kinematics,
  ],
};
