import { tex } from '#authoring/format.js';
import { sumValues } from '#authoring/numerics.js';

/** The four regions of a Venn diagram for events A and B. */
const REGIONS = [
  { A: true, B: false },
  { A: true, B: true },
  { A: false, B: true },
  { A: false, B: false },
];

/** Formats the probability of `event`, written with `and`, `or` and `given`, as LaTeX. */
export function formatEvent(event) {
  const latex = event
    .replace(' and ', tex` \cap `)
    .replace(' or ', tex` \cup `)
    .replace(' given ', tex` \mid `);
  return tex`\mathrm{P}(${latex})`;
}

/** Formats `P(event) = value` as an inline formula. */
export const formatFact = (event, value) => tex`$${formatEvent(event)} = ${value}$`;

function includesRegion(eventLatex, region) {
  const terms = [...eventLatex.matchAll(/([AB])('?)/g)].map(
    ([, name, prime]) => region[name] !== Boolean(prime),
  );
  return eventLatex.includes('\\cup') ? terms.some(Boolean) : terms.every(Boolean);
}

/** Returns each region's membership, 0 or 1, of the numerator and denominator of a probability. */
function parseProbability({ latex }) {
  const [event, condition = ''] = latex.match(/\((.*?)\)/)[1].split('\\mid');
  return REGIONS.map((region) => {
    const isInCondition = includesRegion(condition, region);
    return [Number(isInCondition && includesRegion(event, region)), Number(isInCondition)];
  });
}

/** Evaluates a displayed probability such as P(A | B'), for the weights of `REGIONS`. */
export function evaluateProbability(formula, weights) {
  const memberships = parseProbability(formula);
  const [numerator, denominator] = [0, 1].map((part) =>
    sumValues(weights.map((weight, index) => weight * memberships[index][part])),
  );
  return numerator / denominator;
}

function getDeterminant([firstRow, ...otherRows]) {
  if (otherRows.length === 0) return firstRow[0];
  return sumValues(
    firstRow.map(
      (entry, index) =>
        (-1) ** index * entry * getDeterminant(otherRows.map((row) => row.toSpliced(index, 1))),
    ),
  );
}

/** Returns the region probabilities that three displayed facts determine, by Cramer's rule. */
export function solveRegions(facts) {
  const rows = facts.map((fact) =>
    parseProbability(fact).map(([numerator, denominator]) => numerator - fact.value * denominator),
  );
  const cofactors = REGIONS.map(
    (region, index) => (-1) ** index * getDeterminant(rows.map((row) => row.toSpliced(index, 1))),
  );
  return cofactors.map((cofactor) => cofactor / sumValues(cofactors));
}

/** Returns the region probabilities of independent events with probabilities `a` and `b`. */
export function listIndependentRegions(a, b) {
  return REGIONS.map(({ A, B }) => (A ? a : 1 - a) * (B ? b : 1 - b));
}

/** For a stem whose probabilities are three facts and then the one asked for, returns that one. */
export function solveStemProbability({ formulas }) {
  const probabilities = formulas.filter(({ latex }) => latex.startsWith('\\mathrm{P}'));
  return evaluateProbability(probabilities[3], solveRegions(probabilities.slice(0, 3)));
}

/** Draws the probabilities of two overlapping, dependent events, as multiples of 0.05. */
export function drawEvents(random) {
  const [onlyA, both, onlyB] = [
    random.drawInteger(2, 8),
    random.drawInteger(1, 6),
    random.drawInteger(2, 8),
  ];
  const [a, b, union] = [onlyA + both, onlyB + both, onlyA + both + onlyB];
  if (a + b > 19 || a * b === 20 * both) return drawEvents(random);
  return Object.fromEntries(
    Object.entries({ a, b, union, both, onlyA, onlyB }).map(([name, count]) => [name, count / 20]),
  );
}
