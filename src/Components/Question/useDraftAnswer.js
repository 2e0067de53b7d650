import { useState } from 'react';

/** Holds a choice that is not saved yet. It resets to `answer` when either parameter changes. */
export function useDraftAnswer(questionKey, answer) {
  const resetKey = JSON.stringify([questionKey, answer]);
  const [draft, setDraft] = useState({ resetKey, answer });
  if (draft.resetKey !== resetKey) setDraft({ resetKey, answer });
  return [draft.answer, (draftAnswer) => setDraft({ resetKey, answer: draftAnswer })];
}
