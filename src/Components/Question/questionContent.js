export function getStemContent({ stem, params: { allowsCalculator, figure } }) {
  return { stem, params: { allowsCalculator, figure } };
}

function getOptionState(option, { answer, isRevealed, showsAllOptions }) {
  const isChosen = option.id === answer?.optionId;
  if (!isRevealed) return isChosen ? 'selected' : undefined;
  if (option.isCorrect) return 'correct';
  if (isChosen) return 'wrong';
  return showsAllOptions ? undefined : 'hidden';
}

/** Once revealed, only the chosen and the correct option stay, unless `showsAllOptions` is set. */
export function getOptionsContent({ options }, state) {
  return {
    items: options.map((option) => ({
      id: option.id,
      text: option.text,
      note: option.note,
      state: getOptionState(option, state),
    })),
    isDisabled: state.isRevealed,
  };
}
