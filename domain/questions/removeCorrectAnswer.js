/** Returns `question` as an open exam shows it. Listing what stays keeps new fields secret. */
export function removeCorrectAnswer({ id, conceptId, level, kind, stem, params, options }) {
  const { allowsCalculator, figure, secant, showsAngle, solid } = params;
  return {
    id,
    conceptId,
    level,
    kind,
    stem,
    params: { allowsCalculator, figure, secant, showsAngle, solid },
    options: options.map((option) => ({ id: option.id, text: option.text })),
  };
}
