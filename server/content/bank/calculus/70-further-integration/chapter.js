import areaAgainstYAxis from './areaAgainstYAxis.js';
import furtherIntegrals from './furtherIntegrals.js';
import givenSubstitution from './givenSubstitution.js';
import integrationByParts from './integrationByParts.js';
import volumesOfRevolution from './volumesOfRevolution.js';

export default {
  title: 'Further integration',
  concepts: [
    furtherIntegrals,
    givenSubstitution,
    integrationByParts,
    areaAgainstYAxis,
    volumesOfRevolution,
  ],
};
