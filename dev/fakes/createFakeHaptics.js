/** Records the haptics that were played, in `calls`. */
export function createFakeHaptics() {
  const calls = [];
  return {
    calls,
    playPress: () => calls.push('press'),
    playTick: () => calls.push('tick'),
    playSuccess: () => calls.push('success'),
  };
}
