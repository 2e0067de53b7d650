// A widget is interactive on the phone. The back office shows a still drawing of it.
import { evaluateCurve, listSamples } from '@secantly/domain/questions/curves.js';

const SAMPLE_COUNT = 60;
const RING_WIDTH_SHARE = 0.05;

/** Returns the range of `values`, padded so that it is never empty. */
function getRange(values) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const padding = (maximum - minimum || 1) * 0.05;
  return [minimum - padding, maximum + padding];
}

function createGraph(description, points, elements) {
  const xRange = getRange([0, ...points.map(([x]) => x)]);
  const yRange = getRange([0, ...points.map(([, y]) => y)]);
  return { description, xRange, yRange, xAxis: { label: 'x' }, yAxis: { label: 'y' }, elements };
}

function createUnitCircleFigure({ correctAnswer, params }) {
  const createRay = ({ angleDegrees }, tone) => {
    const radians = (angleDegrees * Math.PI) / 180;
    const getPoint = (radius) => [radius * Math.cos(radians), radius * Math.sin(radians)];
    return [
      { type: 'segment', from: [0, 0], to: getPoint(1), tone, isDashed: tone === 'danger' },
      { type: 'point', at: getPoint(1), tone },
      { type: 'label', at: getPoint(1.25), label: `${angleDegrees}°`, tone },
    ];
  };
  return {
    description: `The unit circle, with the correct angle at ${correctAnswer.angleDegrees} degrees`,
    xRange: [-1.25, 1.25],
    yRange: [-1.25, 1.25],
    height: 250,
    hasEqualScale: true,
    xAxis: {},
    yAxis: {},
    elements: [
      { type: 'circle', center: [0, 0], radius: 1 },
      ...params.rules.flatMap((rule) => createRay(rule, 'danger')),
      ...createRay(correctAnswer, 'success'),
    ],
  };
}

function createSecantFigure({ params: { secant } }) {
  const { curve, x, maxStep } = secant;
  const getPoint = (input) => [input, evaluateCurve(curve, input)];
  const points = listSamples(x - maxStep, x + maxStep, SAMPLE_COUNT).map(getPoint);
  const [start, end] = [getPoint(x), getPoint(x + maxStep)];
  return createGraph(`The curve, with its secant from x = ${x} to x = ${x + maxStep}`, points, [
    { type: 'curve', points },
    { type: 'segment', from: start, to: end, tone: 'info' },
    { type: 'point', at: start, label: 'P', position: 'above-left' },
    { type: 'point', at: end, label: 'Q', position: 'above-left', tone: 'info' },
  ]);
}

function createSolidFigure({ params: { solid } }) {
  const { axis, axisOffset, range, outerCurve, innerCurve } = solid;
  const orient = ([along, across]) => (axis === 'x' ? [along, across] : [across, along]);
  const reflect = ([along, across]) => [along, 2 * axisOffset - across];
  const sampleCurve = (terms) =>
    listSamples(...range, SAMPLE_COUNT).map((along) => [
      along,
      terms ? evaluateCurve(terms, along) : axisOffset,
    ]);
  const createRing = ([along, across]) =>
    listSamples(0, 2 * Math.PI, SAMPLE_COUNT).map((angle) => [
      along + (range[1] - range[0]) * RING_WIDTH_SHARE * Math.sin(angle),
      axisOffset + (across - axisOffset) * Math.cos(angle),
    ]);

  const outerPoints = sampleCurve(outerCurve);
  const region = [...outerPoints, ...sampleCurve(innerCurve).reverse()];
  const rings = [0, SAMPLE_COUNT / 2, SAMPLE_COUNT]
    .map((index) => outerPoints[index])
    .filter(([, across]) => across !== axisOffset)
    .map(createRing);
  const outlines = [region.map(reflect), ...rings].map((points) => points.map(orient));
  const [from, to] = getRange(range).map((along) => orient([along, axisOffset]));
  const description = `The region, rotated about ${axis === 'x' ? 'y' : 'x'} = ${axisOffset}`;
  return createGraph(
    description,
    [...region.map(orient), ...outlines.flat()],
    [
      ...outlines.map((points) => ({ type: 'polygon', points, isDashed: true, tone: 'muted' })),
      { type: 'polygon', points: region.map(orient), isFilled: true, tone: 'primary' },
      { type: 'segment', from, to, tone: 'info' },
    ],
  );
}

const FIGURE_FACTORIES = {
  unit_circle: createUnitCircleFigure,
  secant: createSecantFigure,
  solid: createSolidFigure,
};

/** Returns a figure for a question that has passed `checkWidgetParams`, or undefined for `mcq`. */
export function createWidgetFigure(question) {
  return FIGURE_FACTORIES[question.kind]?.(question);
}
