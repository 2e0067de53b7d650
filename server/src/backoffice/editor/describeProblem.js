import { RULE_NAMES } from './formFields.js';
import { listFilledRowIndexes } from './parseFormFields.js';

const FIELD_LABELS = {
  conceptId: 'Concept',
  level: 'Level',
  kind: 'Kind',
  questionPool: 'Use',
  stem: 'Question',
  solution: 'Worked solution',
  options: 'Options',
  isOriginalWrong: 'The original’s answer',
  tolerance: 'Tolerance',
  'correctAnswer.angleDegrees': 'Correct angle',
  'params.rules': 'Wrong angles',
  'params.secant.curve': 'Curve',
  'params.secant.x': 'Point x',
  'params.secant.maxStep': 'Largest h',
  'params.solid.axis': 'Axis',
  'params.solid.axisOffset': 'Axis position',
  'params.solid.range': 'Limits',
  'params.solid.outerCurve': 'Outer curve',
  'params.solid.innerCurve': 'Inner curve',
  'params.solid.sliceAt': 'Highlighted slice',
};

/** The checks speak of a question's data. These messages say the same of the editor's fields. */
const MESSAGE_REPLACEMENTS = [
  [/^must be a list of terms.*/, 'needs at least one term, each with a function and valid numbers'],
  [/^must be \[minimum.*/, 'must be two numbers, the smaller one first'],
  [/^has invalid LaTeX: Expected '\}', got 'EOF'/, 'has a { without its closing }'],
  [/^must be within range/, 'must be between the limits'],
  [/^must have at least 1 rule/, 'need at least one angle with its misconception'],
  [/^is the same as option (\d)/, (match, number) => `is the same as option ${'ABCD'[number - 1]}`],
];

function describeFigureProblem({ field, message }) {
  const path = field.slice('params.figure.'.length);
  const figureMessage = path ? `${path} ${message}` : 'must be valid JSON that describes a figure';
  return { field: 'params.figure', label: 'Figure', message: figureMessage };
}

/** Returns a check's problem with the name and the label of the editor's field that is at fault. */
export function describeProblem(problem, fields) {
  const { field } = problem;
  if (field.startsWith('params.figure')) return describeFigureProblem(problem);
  const message = MESSAGE_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    problem.message,
  );
  const [, path, index, name] = field.match(/^(options|params\.rules)\.(\d)\.(\w+)$/) ?? [];
  if (!path) return { field, label: FIELD_LABELS[field], message };

  const suffix = name === 'misconceptionId' ? ' misconception' : '';
  if (path === 'options') return { field, label: `Option ${'ABCD'[index]}${suffix}`, message };
  // Empty rows are not rules, so a rule's index can be lower than its row's.
  const rowIndex = listFilledRowIndexes(fields, path, RULE_NAMES)[index];
  const label = `Wrong angle ${rowIndex + 1}${suffix}`;
  return { field: `${path}.${rowIndex}.${name}`, label, message };
}
