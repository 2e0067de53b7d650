const CONCEPT_CURRICULA = { AA_HL: ['AA_SL', 'AA_HL'], AA_SL: ['AA_SL'], BC: ['BC'] };

export const CURRICULA = Object.keys(CONCEPT_CURRICULA);

/** Returns the curricula whose concepts a course includes. Higher Level includes Standard Level. */
export function listConceptCurricula(curriculum) {
  return CONCEPT_CURRICULA[curriculum];
}
