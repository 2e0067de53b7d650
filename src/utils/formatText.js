/** `formatCount(2, 'answer')` gives "2 answers". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text, query) {
  const normalize = (value) =>
    value
      .normalize('NFD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .toLowerCase();
  const normalizedText = normalize(text);
  return normalize(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
