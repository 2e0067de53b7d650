const BYTES_PER_CHARACTER = 2;

export const getStringByteCount = (text) => text.length * BYTES_PER_CHARACTER;

/** V8 keeps a concatenated string as a tree of its parts, which is several times larger than a copy. */
export const flattenString = (text) => structuredClone(text);
