/** Without the look-alikes 0, O, 1, I and L. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Code entry ignores case, spaces and hyphens. */
export function normalizeCode(text) {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}
