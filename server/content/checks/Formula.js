import { isClose } from '../authoring/numerics.js';
import { evaluateLatex, toReal } from './evaluateLatex.js';

const RELATION_PATTERN = /^(?:=|<|>|\\(?:leq?|geq?|neq?|equiv|approx)(?![a-z]))/;
const TOKEN_PATTERN = /^(?:\\(?:[a-z]+|.)|.)/is;
const NUMBER_PATTERN = /(?:(?<![\w)}]\s*)-|-\s+(?=\d))?\d+(?:\\,\d{3})*(?:\.\d+)?/g;
const BRACKETED_PATTERN =
  /^(?:\\begin\{pmatrix\}|(?:\\left)?(?:[([]|\\\{|\\langle))(.*?)(?:\\end\{pmatrix\}|(?:\\right)?(?:[)\]]|\\\}|\\rangle))$/s;

const isEqual = (first, second) => first.sub(second).abs() <= 1e-7 * Math.max(first.abs(), 1e-2);
const RELATIONS = {
  '=': isEqual,
  '\\equiv': isEqual,
  '\\approx': isEqual,
  '\\ne': (first, second) => !isEqual(first, second),
  '<': (first, second) => toReal(first) < toReal(second) && !isEqual(first, second),
  '>': (first, second) => toReal(first) > toReal(second) && !isEqual(first, second),
  '\\le': (first, second) => toReal(first) < toReal(second) || isEqual(first, second),
  '\\ge': (first, second) => toReal(first) > toReal(second) || isEqual(first, second),
};

/** Returns the decimal numbers in `text` in order, each with its sign. */
export function listNumbers(text) {
  return (text.match(NUMBER_PATTERN) ?? []).map((number) => Number(number.replace(/\\,|\s/g, '')));
}

/** Splits `latex` at each match of `separatorPattern` that is outside all brackets. */
function splitOutsideBrackets(latex, separatorPattern) {
  const parts = [''];
  const separators = [];
  let depth = 0;
  for (let index = 0; index < latex.length;) {
    const separator = depth === 0 && latex.slice(index).match(separatorPattern)?.[0];
    const token = separator || latex.slice(index).match(TOKEN_PATTERN)[0];
    if (separator) {
      separators.push(separator);
      parts.push('');
    } else {
      if (/([({[]|\\begin|\\langle)$/.test(token)) depth += 1;
      if (/([)}\]]|\\end|\\rangle)$/.test(token)) depth -= 1;
      parts[parts.length - 1] += token;
    }
    index += token.length;
  }
  return { parts, separators };
}

/** One formula as the student sees it. Templates receive these in `verify`. */
export class Formula {
  #sides;
  #relations;

  constructor(latex) {
    this.latex = latex.replace(/\\displaystyle|\\q?quad|(?<!\\)\\[; ]/g, ' ').trim();
    const { parts, separators } = splitOutsideBrackets(this.latex, RELATION_PATTERN);
    this.#sides = parts;
    this.#relations = separators.map((relation) => relation.replace(/^(\\[lgn]e)q$/, '$1'));
  }

  /** The parts between `=`, `<`, `\le` and the other relations. */
  get sides() {
    return this.#sides.map((latex) => new Formula(latex));
  }

  /** The comma-separated parts, or the components of a point, set or vector on the last side. */
  get items() {
    const splitItems = (latex) => splitOutsideBrackets(latex, /^(?:,|\\\\)/).parts;
    const listItems = splitItems(this.latex);
    const lastSide = this.#sides.at(-1).trim();
    const components = splitItems(lastSide.match(BRACKETED_PATTERN)?.[1] ?? lastSide);
    const items = listItems.length > 1 ? listItems : components;
    return (items.length > 1 ? items : [lastSide]).map((latex) => new Formula(latex));
  }

  get numbers() {
    return listNumbers(this.latex);
  }

  get value() {
    return this.evaluate();
  }

  get values() {
    return this.items.map((item) => item.value);
  }

  /** Evaluates the last side. The result is NaN when it is not real. */
  evaluate(variables) {
    return toReal(this.evaluateComplex(variables));
  }

  evaluateComplex(variables) {
    return evaluateLatex(this.#sides.at(-1), variables);
  }

  /** Returns the last side as a function of `name`. */
  toFunction(name = 'x', variables = {}) {
    return (value) => this.evaluate({ ...variables, [name]: value });
  }

  /** Returns the first side minus the last side as a function of `name`. */
  toResidual(name = 'x', variables = {}) {
    const [first, last] = [
      this.sides[0].toFunction(name, variables),
      this.toFunction(name, variables),
    ];
    return (value) => first(value) - last(value);
  }

  /** Whether the equation, or every relation of the inequality chain, holds. */
  isSatisfiedBy(variables = {}) {
    if (this.#relations.length === 0) throw new Error(`"${this.latex}" is not a relation`);
    const values = this.#sides.map((latex) => evaluateLatex(latex, variables));
    return (
      values.every((value) => value.isFinite()) &&
      this.#relations.every((relation, index) =>
        RELATIONS[relation](values[index], values[index + 1]),
      )
    );
  }

  isEqualTo(expected) {
    return isClose(this.value, expected);
  }

  /** Whether the displayed value is `expected` rounded to `digitCount` significant figures. */
  isRoundedFrom(expected, digitCount = 3) {
    if (!Number.isFinite(expected)) return false;
    return isClose(
      this.value,
      Number(Number(expected.toPrecision(10)).toPrecision(digitCount)),
      1e-9,
    );
  }
}
