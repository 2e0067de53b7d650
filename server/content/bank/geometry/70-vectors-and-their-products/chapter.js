import positionVectors from './positionVectors.js';
import scalarProduct from './scalarProduct.js';
import vectorComponents from './vectorComponents.js';
import vectorProduct from './vectorProduct.js';

export default {
  title: 'Vectors and their products',
  concepts: [vectorComponents, positionVectors, scalarProduct, vectorProduct],
};
