/** Shown for a widget answer that matches none of its question's rules. */
export const GENERIC_MISCONCEPTION = {
  id: null,
  label: 'Not quite',
  explanation:
    'That is not the right position. Compare it with the answer, then follow the steps below.',
};

export function findMisconception(misconceptions, misconceptionId) {
  return misconceptions.find(({ id }) => id === misconceptionId) ?? GENERIC_MISCONCEPTION;
}
