export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

/** Trims a name or title and collapses its inner white space. */
export function normalizeName(name) {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ');
}
