/**
 * Returns the items in a uniformly random order (Fisher-Yates).
 * @param {() => number} getRandom returns a number in [0, 1)
 */
export function shuffleItems(items, getRandom) {
  const shuffledItems = [...items];
  for (let index = shuffledItems.length - 1; index > 0; index -= 1) {
    const otherIndex = Math.floor(getRandom() * (index + 1));
    [shuffledItems[index], shuffledItems[otherIndex]] = [
      shuffledItems[otherIndex],
      shuffledItems[index],
    ];
  }
  return shuffledItems;
}
