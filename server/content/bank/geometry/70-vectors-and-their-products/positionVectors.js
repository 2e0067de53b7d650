import { createDiagram } from '#authoring/figures.js';
import { createFraction, formatSum, formatSurd, math, tex } from '#authoring/format.js';
import { sumValues } from '#authoring/numerics.js';

import {
  addVectors,
  computeCross,
  computeSquare,
  drawVectors,
  formatColumn,
  formatColumnOption,
  formatName,
  formatPoint,
  formatPointOption,
  formatSegment,
  scaleVector,
  subtractVectors,
} from '../vectors.js';
import {
  areParallel,
  evaluateCombination,
  isSameVector,
  readVectors,
} from '../vectorVerification.js';
import { measureDistance } from '../coordinates.js';

const RATIOS = [
  [1, 2],
  [1, 3],
  [2, 3],
  [1, 4],
  [3, 4],
  [2, 5],
  [3, 5],
  [1, 5],
  [4, 5],
  [2, 7],
  [3, 7],
  [4, 7],
  [5, 7],
];
const [A, B] = ['a', 'b'].map(formatName);
const VERTICES = { O: [0, 0], A: [2, 4], B: [7, 0] };

const formatRatio = (first, second, [m, n]) =>
  tex`\mathrm{${first}} : \mathrm{${second}} = ${m} : ${n}`;
const formatCombination = (p, q) => formatSum([p, A], [q, B]);
const divideSegment = (from, to, [m, n]) =>
  addVectors(from, subtractVectors(to, from), m / (m + n));
const readRatios = ({ formulas }) =>
  formulas.filter(({ latex }) => latex.includes(':')).map(({ numbers }) => numbers);

/** Draws triangle OAB with `extraPoints` ([label, at, position]) and the segments in `joins`. */
function createTriangle(description, extraPoints, joins) {
  const points = Object.values(VERTICES);
  const labelledPoints = [
    ['O', VERTICES.O, 'left'],
    ['A', VERTICES.A, 'above'],
    ['B', VERTICES.B, 'right'],
    ...extraPoints,
  ];
  return createDiagram({
    description: `Triangle OAB. ${description}`,
    points,
    elements: [
      { type: 'polygon', points, tone: 'text' },
      joins.map(([from, to]) => ({ type: 'segment', from, to, tone: 'primary' })),
      labelledPoints.map(([label, at, position]) => ({ type: 'point', at, label, position })),
    ],
  });
}

export default {
  id: 'position-vectors',
  title: 'Position vectors and vector proofs',
  syllabusCodes: ['AHL 3.12'],
  misconceptions: {
    subtractionReversed: {
      label: 'Start minus end',
      explanation: tex`You subtracted the end point from the start point, which gives the opposite vector. A displacement is end minus start: $${formatSegment('AB')} = ${B} - ${A}$.`,
    },
    positionsAdded: {
      label: 'Position vectors added',
      explanation: tex`You added the two position vectors to get from one point to the other. The route goes back to the origin and out again, so it is end minus start.`,
    },
    positionConfusedWithDisplacement: {
      label: 'Position and displacement confused',
      explanation: tex`You treated a position vector and a displacement as the same thing. They agree only when the displacement starts at the origin. Otherwise, end position equals start position plus displacement.`,
    },
    vertexOrderIgnored: {
      label: 'Vertices taken in the wrong order',
      explanation: tex`You used $${formatSegment('AB')} = ${formatSegment('CD')}$. The letters go round the parallelogram in order, so the equal vectors are $${formatSegment('AB')}$ and $${formatSegment('DC')}$.`,
    },
    ratioAsFraction: {
      label: 'Ratio m : n read as m/n',
      explanation: tex`You read a ratio $m : n$ as the fraction $\frac{m}{n}$ of the whole side. The side has $m + n$ parts, so the fraction is $\frac{m}{m + n}$.`,
    },
    ratioFromWrongEnd: {
      label: 'Ratio measured from the wrong end',
      explanation: tex`You used $\frac{n}{m + n}$ wherever the ratio was $m : n$. The first number belongs to the first segment named, so that segment is $\frac{m}{m + n}$ of the side.`,
    },
    midpointsAssumed: {
      label: 'Points assumed to be midpoints',
      explanation: tex`You used a result about midpoints: the segment joining them is half the third side, and medians cross two thirds of the way along. These points are not midpoints, so work from the given ratios.`,
    },
  },
  templates: [
    {
      id: 'displacement',
      level: 1,
      generate(random) {
        const [a, b] = drawVectors(random, 2, 6);
        return {
          stem: tex`Given $${formatPoint(a, 'A')}$ and $${formatPoint(b, 'B')}$, find $${formatSegment('AB')}$.`,
          answer: formatColumnOption(subtractVectors(b, a)),
          distractors: {
            subtractionReversed: formatColumnOption(subtractVectors(a, b)),
            positionsAdded: formatColumnOption(addVectors(a, b)),
            positionConfusedWithDisplacement: formatColumnOption(b),
          },
          solution: [
            'Subtract the start from the end.',
            math`${formatColumn(b)} - ${formatColumn(a)} = ${formatColumn(subtractVectors(b, a))}`,
          ],
        };
      },
      verify(stem, option) {
        const [a, b] = readVectors(stem);
        return isSameVector(addVectors(a, readVectors(option)[0]), b);
      },
    },
    {
      id: 'distance',
      level: 2,
      generate(random) {
        const [a, b] = drawVectors(random, 2, 4);
        const step = subtractVectors(b, a);
        if (step.includes(0) || !Number.isInteger(Math.sqrt(computeSquare(step)))) return null;
        return {
          stem: tex`Find the distance between $${formatPoint(a, 'A')}$ and $${formatPoint(b, 'B')}$.`,
          answer: math`${formatSurd(computeSquare(step))}`,
          distractors: {
            positionsAdded: math`${formatSurd(computeSquare(addVectors(a, b)))}`,
            'vector-components.squareRootOmitted': math`${computeSquare(step)}`,
            'vector-components.componentsAdded': math`${sumValues(step.map(Math.abs))}`,
          },
          solution: [
            math`${formatSegment('AB')} = ${formatColumn(step)}`,
            tex`Its magnitude is $\sqrt{${formatSum(...step.map((value) => value ** 2))}} = ${formatSurd(computeSquare(step))}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(measureDistance(...readVectors(stem))),
    },
    {
      id: 'fourth-vertex',
      level: 3,
      generate(random) {
        const [a, b, c] = drawVectors(random, 3, 6);
        const side = subtractVectors(c, b);
        if (computeSquare(computeCross(side, subtractVectors(b, a))) === 0) return null;
        return {
          stem: tex`The parallelogram ABCD has vertices $${formatPoint(a, 'A')}$, $${formatPoint(b, 'B')}$ and $${formatPoint(c, 'C')}$. Find D.`,
          answer: formatPointOption(addVectors(a, side)),
          distractors: {
            vertexOrderIgnored: formatPointOption(addVectors(c, subtractVectors(b, a))),
            subtractionReversed: formatPointOption(subtractVectors(a, side)),
            positionConfusedWithDisplacement: formatPointOption(side),
          },
          solution: [
            math`${formatSegment('AD')} = ${formatSegment('BC')} = ${formatColumn(side)}`,
            tex`Add this to the position of A to get $${formatPoint(addVectors(a, side), 'D')}$.`,
          ],
        };
      },
      // The diagonals of a parallelogram have the same midpoint.
      verify(stem, option) {
        const [a, b, c] = readVectors(stem);
        return isSameVector(addVectors(a, c), addVectors(b, readVectors(option)[0]));
      },
    },
    {
      id: 'prove-parallel',
      level: 3,
      generate(random) {
        const [m, n] = random.drawItem(RATIOS);
        const fraction = createFraction(m, m + n);
        const [p, q] = [VERTICES.A, VERTICES.B].map((to) => divideSegment(VERTICES.O, to, [m, n]));
        return {
          stem: tex`In triangle OAB, $${formatRatio('OP', 'PA', [m, n])}$ and $${formatRatio('OQ', 'QB', [m, n])}$. A proof that [PQ] is parallel to [AB] ends with $${formatSegment('PQ')} = k\,${formatSegment('AB')}$. Find $k$.`,
          figure: createTriangle(
            'P is on OA and Q is on OB.',
            [
              ['P', p, 'above-left'],
              ['Q', q, 'below'],
            ],
            [[p, q]],
          ),
          answer: math`${fraction}`,
          distractors: {
            ratioAsFraction: math`${createFraction(m, n)}`,
            ratioFromWrongEnd: math`${createFraction(n, m + n)}`,
            midpointsAssumed: math`\frac{1}{2}`,
          },
          solution: [
            tex`If A and B have position vectors $${A}$ and $${B}$, then P and Q have $${fraction}${A}$ and $${fraction}${B}$.`,
            math`${formatSegment('PQ')} = ${fraction}(${B} - ${A}) = ${fraction}${formatSegment('AB')}`,
            'One vector is a multiple of the other, so the segments are parallel.',
          ],
        };
      },
      verify(stem, option) {
        const [first, second] = readRatios(stem);
        const step = subtractVectors(
          divideSegment(VERTICES.O, VERTICES.B, second),
          divideSegment(VERTICES.O, VERTICES.A, first),
        );
        return isSameVector(
          step,
          scaleVector(subtractVectors(VERTICES.B, VERTICES.A), option.formula.value),
        );
      },
    },
    {
      id: 'route-in-triangle',
      level: 4,
      generate(random) {
        const [m, n] = random.drawItem(RATIOS);
        const fraction = createFraction(m, m + n);
        const formatRoute = (part, start = createFraction(1, 2)) =>
          formatCombination(part.neg().add(1).sub(start), part);
        const [midpoint, p] = [
          scaleVector(VERTICES.A, 0.5),
          divideSegment(VERTICES.A, VERTICES.B, [m, n]),
        ];
        return {
          stem: tex`In the diagram, $${formatSegment('OA')} = ${A}$ and $${formatSegment('OB')} = ${B}$. M is the midpoint of [OA], and $${formatRatio('AP', 'PB', [m, n])}$. Find $${formatSegment('MP')}$.`,
          figure: createTriangle(
            'M is on OA and P is on AB.',
            [
              ['M', midpoint, 'above-left'],
              ['P', p, 'above-right'],
            ],
            [[midpoint, p]],
          ),
          answer: math`${formatRoute(fraction)}`,
          distractors: {
            ratioAsFraction: math`${formatRoute(createFraction(m, n))}`,
            ratioFromWrongEnd: math`${formatRoute(createFraction(n, m + n))}`,
            subtractionReversed: math`${formatRoute(fraction.neg())}`,
            positionConfusedWithDisplacement: math`${formatRoute(fraction, 0)}`,
          },
          solution: [
            tex`Go from M to A, then $${fraction}$ of the way along $${formatSegment('AB')} = ${B} - ${A}$.`,
            math`\frac{1}{2}${A} + ${fraction}(${B} - ${A}) = ${formatRoute(fraction)}`,
          ],
        };
      },
      verify(stem, option) {
        const step = evaluateCombination(option.formula, [VERTICES.A, VERTICES.B]);
        return isSameVector(
          addVectors(step, VERTICES.A, 0.5),
          divideSegment(VERTICES.A, VERTICES.B, readRatios(stem)[0]),
        );
      },
    },
    {
      id: 'crossing-point',
      level: 5,
      generate(random) {
        const ratios = [random.drawItem(RATIOS.slice(0, 6)), random.drawItem(RATIOS.slice(0, 6))];
        const [p, q] = ratios.map(([m, n]) => createFraction(m, m + n));
        const solveFor = (first, second) => first.div(first.mul(second).sub(second).add(1));
        const k = solveFor(p, q);
        const [pointP, pointQ] = [
          divideSegment(VERTICES.O, VERTICES.A, ratios[0]),
          divideSegment(VERTICES.A, VERTICES.B, ratios[1]),
        ];
        const points = [
          ['P', pointP, 'above-left'],
          ['Q', pointQ, 'above-right'],
          ['X', scaleVector(pointQ, k.valueOf()), 'below'],
        ];
        return {
          stem: tex`In triangle OAB, $${formatRatio('OP', 'PA', ratios[0])}$ and $${formatRatio('AQ', 'QB', ratios[1])}$. [OQ] and [BP] meet at X, where $${formatSegment('OX')} = k\,${formatSegment('OQ')}$. Find $k$.`,
          figure: createTriangle('P is on OA and Q is on AB. OQ and BP cross at X.', points, [
            [VERTICES.O, pointQ],
            [VERTICES.B, pointP],
          ]),
          answer: math`${k}`,
          distractors: {
            ratioAsFraction: math`${solveFor(...ratios.map(([m, n]) => createFraction(m, n)))}`,
            ratioFromWrongEnd: math`${solveFor(...ratios.map(([m, n]) => createFraction(n, m + n)))}`,
            midpointsAssumed: math`\frac{2}{3}`,
          },
          solution: [
            tex`With $${A} = ${formatSegment('OA')}$ and $${B} = ${formatSegment('OB')}$, $${formatSegment('OX')} = k\left(${formatCombination(q.neg().add(1), q)}\right)$.`,
            tex`X is also on [BP], so $${formatSegment('OX')} = ${p}t${A} + (1 - t)${B}$.`,
            tex`Compare coefficients: $${q.neg().add(1)}k = ${p}t$ and $${q}k = 1 - t$.`,
            tex`Eliminating $t$ gives $k = ${k}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [first, second] = readRatios(stem);
        const x = scaleVector(divideSegment(VERTICES.A, VERTICES.B, second), option.formula.value);
        return areParallel(
          subtractVectors(x, VERTICES.B),
          subtractVectors(divideSegment(VERTICES.O, VERTICES.A, first), VERTICES.B),
        );
      },
    },
  ],
};
