import { v5 as createNameUuid } from 'uuid';

const QUESTION_ID_NAMESPACE = '6f1c8a52-3d0e-4b7a-9c41-2e5d7b90a3f6';
const DISTRACTOR_COUNT = 3;
const DEFAULT_TOLERANCE_DEGREES = 2;
const FIGURE_DECIMAL_COUNT = 4;

const normalizeText = (text) => text.replace(/\s+/g, '');
const normalizeAngle = (degrees) => Number((((degrees % 360) + 360) % 360).toFixed(2));

/** Rounds coordinates, so that ids do not depend on the last bits of `Math.sin` and the like. */
function roundFigure(figure) {
  const roundNumber = (key, value) =>
    typeof value === 'number' ? Number(value.toFixed(FIGURE_DECIMAL_COUNT)) : value;
  return JSON.parse(JSON.stringify(figure, roundNumber));
}

/** A misconception of another concept is written `concept-id.name`. */
function listDistractors(variant, concept) {
  return Object.entries(variant.distractors)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => ({
      misconceptionId: name.includes('.') ? name : `${concept.id}.${name}`,
      value,
    }));
}

/** Returns null unless 3 distractors differ from the correct answer and from every other one. */
function buildOptions(variant, distractors, random) {
  const texts = [variant.answer, ...distractors.map(({ value }) => value)].map(normalizeText);
  if (texts.lastIndexOf(texts[0]) > 0) return null;
  const unambiguousDistractors = distractors.filter(
    ({ value }) => texts.indexOf(normalizeText(value)) === texts.lastIndexOf(normalizeText(value)),
  );
  if (unambiguousDistractors.length < DISTRACTOR_COUNT) return null;
  return random.drawSample([
    { text: variant.answer, isCorrect: true, misconceptionId: null },
    ...random
      .drawSample(unambiguousDistractors, DISTRACTOR_COUNT)
      .map(({ value, misconceptionId }) => ({ text: value, isCorrect: false, misconceptionId })),
  ]);
}

/** Returns null when two of the angles are equal. */
function buildAngleFields(variant, distractors) {
  const angleDegrees = normalizeAngle(variant.answer);
  const rules = distractors.map(({ value, misconceptionId }) => ({
    angleDegrees: normalizeAngle(value),
    misconceptionId,
  }));
  const angles = new Set([angleDegrees, ...rules.map((rule) => rule.angleDegrees)]);
  if (angles.size <= rules.length) return null;
  return {
    correctAnswer: { angleDegrees },
    tolerance: variant.tolerance ?? DEFAULT_TOLERANCE_DEGREES,
    params: { showsAngle: variant.showsAngle, rules },
    options: [],
  };
}

function buildOptionFields(variant, distractors, random) {
  const options = buildOptions(variant, distractors, random);
  const params = { secant: variant.secant, solid: variant.solid };
  return options && { tolerance: null, params, options };
}

/** Ids are hashes of the content: a changed template gives new questions, never changed ones. */
function assignIds(content) {
  const id = createNameUuid(JSON.stringify(content), QUESTION_ID_NAMESPACE);
  const options = content.options.map((option, index) => ({
    id: createNameUuid(String(index), id),
    ...option,
  }));
  const correctAnswer = content.correctAnswer ?? {
    optionId: options.find(({ isCorrect }) => isCorrect).id,
  };
  return { id, ...content, correctAnswer, options };
}

/** Turns a template's variant into a question. Returns null when its answers coincide. */
export function buildQuestion({ variant, concept, template, questionPool, random }) {
  const kind = template.kind ?? 'mcq';
  const distractors = listDistractors(variant, concept);
  const fields =
    kind === 'unit_circle'
      ? buildAngleFields(variant, distractors)
      : buildOptionFields(variant, distractors, random);
  if (!fields) return null;
  return assignIds({
    conceptId: concept.id,
    templateId: `${concept.id}/${template.id}`,
    level: template.level,
    kind,
    questionPool,
    stem: variant.stem.trim(),
    solution: variant.solution.join('\n\n'),
    ...fields,
    params: {
      allowsCalculator: template.allowsCalculator ?? false,
      figure: variant.figure && roundFigure(variant.figure),
      ...fields.params,
    },
  });
}
