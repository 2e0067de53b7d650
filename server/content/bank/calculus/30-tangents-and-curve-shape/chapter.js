import concavityAndInflexion from './concavityAndInflexion.js';
import increasingAndDecreasing from './increasingAndDecreasing.js';
import optimisation from './optimisation.js';
import secondDerivative from './secondDerivative.js';
import stationaryPoints from './stationaryPoints.js';
import tangentsAndNormals from './tangentsAndNormals.js';

export default {
  title: 'Tangents and curve shape',
  concepts: [
    increasingAndDecreasing,
    tangentsAndNormals,
    secondDerivative,
    stationaryPoints,
    concavityAndInflexion,
    optimisation,
  ],
};
