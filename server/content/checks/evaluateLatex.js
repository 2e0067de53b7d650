import { parseLatex } from '@cortex-js/compute-engine';
import Complex from 'complex.js';
import { LRUCache } from 'lru-cache';

import { integrate, listIntegers } from '../authoring/numerics.js';

const INFINITE_SUM_TERM_COUNT = 150;

const toComplex = (value) => new Complex(value);
const isReal = ({ re, im }) => Math.abs(im) <= 1e-9 * Math.max(1, Math.abs(re));
export const toReal = (value) => (isReal(value) ? value.re : NaN);
const liftReal = (f) => (value) => new Complex(f(toReal(value)), 0);
const multiplyAll = (...factors) => factors.reduce((product, factor) => product.mul(factor));
const computeFactorial = (n) => (n <= 1 ? 1 : n * computeFactorial(n - 1));

/** A negative base with an odd root is real, as in school mathematics: (-8)^(1/3) is -2. */
function computePower(base, exponent) {
  if (!isReal(base) || !isReal(exponent)) return base.pow(exponent);
  if (base.re >= 0 || Number.isInteger(exponent.re)) return new Complex(base.re ** exponent.re, 0);
  const oddIndex = [3, 5, 7].find(
    (index) => Math.abs(Math.sin(Math.PI * index * exponent.re)) < 1e-9,
  );
  if (!oddIndex) return base.pow(exponent);
  return toComplex((-1) ** Math.round(oddIndex * exponent.re) * (-base.re) ** exponent.re);
}

const CONSTANTS = {
  Pi: Math.PI,
  ExponentialE: Math.E,
  e: Math.E,
  ImaginaryUnit: Complex.I,
  i: Complex.I,
  PositiveInfinity: new Complex(Infinity, 0),
  NegativeInfinity: new Complex(-Infinity, 0),
};

const OPERATORS = {
  Add: (...terms) => terms.reduce((sum, term) => sum.add(term)),
  Subtract: (first, second) => first.sub(second),
  Negate: (value) => value.neg(),
  Multiply: multiplyAll,
  InvisibleOperator: multiplyAll,
  Divide: (first, second) => first.div(second),
  Rational: (first, second) => first.div(second),
  Power: computePower,
  Sqrt: (value) => value.sqrt(),
  Root: (value, index) => computePower(value, index.inverse()),
  Delimiter: (value) => value,
  List: (value, ...rest) => (rest.length === 0 ? value : Complex.NAN),
  Abs: (value) => toComplex(value.abs()),
  Degrees: (value) => value.mul(Math.PI / 180),
  Factorial: liftReal(computeFactorial),
  Binomial: (n, r) =>
    toComplex(listIntegers(1, r.re).reduce((product, k) => (product * (n.re - k + 1)) / k, 1)),
  Exp: (value) => value.exp(),
  Ln: liftReal(Math.log),
  Lb: liftReal(Math.log2),
  Log: (value, base = toComplex(10)) =>
    new Complex(Math.log(toReal(value)) / Math.log(toReal(base)), 0),
  Sin: liftReal(Math.sin),
  Cos: liftReal(Math.cos),
  Tan: liftReal(Math.tan),
  Sec: liftReal((x) => 1 / Math.cos(x)),
  Csc: liftReal((x) => 1 / Math.sin(x)),
  Cosec: liftReal((x) => 1 / Math.sin(x)),
  Cot: liftReal((x) => 1 / Math.tan(x)),
  Arcsin: liftReal(Math.asin),
  Arccos: liftReal(Math.acos),
  Arctan: liftReal(Math.atan),
  // `normalizeLatex` writes cis as sinh, which the parser knows as a function and no course uses.
  Sinh: (angle) => new Complex({ abs: 1, arg: angle.re }),
};

function evaluateBoundOperator([operator, body, limits], variables) {
  if (!Array.isArray(limits)) throw new Error(`${operator} has no bounds`);
  const [, name, ...bounds] = limits;
  const [from, to] = bounds.map((bound) => evaluateNode(bound, variables).re);
  const evaluateBody = (value) => evaluateNode(body, { ...variables, [name]: value });
  if (operator === 'Sum') {
    const last = Number.isFinite(to) ? to : from + INFINITE_SUM_TERM_COUNT;
    return OPERATORS.Add(Complex.ZERO, ...listIntegers(from, last).map(evaluateBody));
  }
  const panelCount = JSON.stringify(body).includes('"Abs"') ? 200 : 2;
  const integrand = (value) => toReal(evaluateBody(value));
  return new Complex(integrate(integrand, from, to, panelCount), 0);
}

function evaluateNode(node, variables) {
  if (typeof node === 'number') return toComplex(node);
  if (node.num) return toComplex(Number(node.num));
  if (typeof node === 'string') {
    const value = variables[node] ?? CONSTANTS[node];
    if (value === undefined) throw new Error(`variable ${node} has no value`);
    return typeof value === 'number' ? new Complex(value, 0) : toComplex(value);
  }
  const [operator, ...operands] = node;
  if (operator === 'Sum' || operator === 'Integrate') return evaluateBoundOperator(node, variables);
  if (!OPERATORS[operator]) throw new Error(`unsupported operator ${JSON.stringify(node)}`);
  return OPERATORS[operator](...operands.map((operand) => evaluateNode(operand, variables)));
}

/** Rewrites the notation that the parser misreads, and drops units and layout commands. */
function normalizeLatex(latex) {
  return latex
    .replace(/\\displaystyle|\\text\{[^{}]*\}(\^\{?-?\d\}?)?|\\\$|&/g, ' ')
    .replace(/(\.\d+)\s*(?=\(|\\left\()/g, '$1\\cdot')
    .replace(/\\operatorname\{cis\}/g, '\\sinh')
    .replace(/\\(sin|cos|tan)\^\{-1\}/g, '\\arc$1')
    .replace(/(\\[,; ]|\s)+$/, '');
}

const parsedLatexCache = new LRUCache({
  max: 5000,
  memoMethod: (latex) => parseLatex(normalizeLatex(latex)),
});

/** Evaluates an expression as a complex number. Throws for notation that it cannot read. */
export function evaluateLatex(latex, variables = {}) {
  try {
    return evaluateNode(parsedLatexCache.memo(latex), variables);
  } catch (cause) {
    throw new Error(`Cannot evaluate "${latex}": ${cause.message}`, { cause });
  }
}
