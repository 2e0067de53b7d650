import compositeFunctions from './compositeFunctions.js';
import domainAndRange from './domainAndRange.js';
import functionNotation from './functionNotation.js';
import graphFeatures from './graphFeatures.js';
import inverseFunctions from './inverseFunctions.js';
import sketchingGraphs from './sketchingGraphs.js';

export default {
  title: 'Functions and their graphs',
  concepts: [
    functionNotation,
    domainAndRange,
    sketchingGraphs,
    graphFeatures,
    compositeFunctions,
    inverseFunctions,
  ],
};
