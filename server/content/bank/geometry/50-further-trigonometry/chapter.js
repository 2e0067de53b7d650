import compoundAngles from './compoundAngles.js';
import inverseTrigFunctions from './inverseTrigFunctions.js';
import reciprocalRatios from './reciprocalRatios.js';
import trigSymmetry from './trigSymmetry.js';

export default {
  title: 'Further trigonometry',
  concepts: [reciprocalRatios, compoundAngles, trigSymmetry, inverseTrigFunctions],
};
