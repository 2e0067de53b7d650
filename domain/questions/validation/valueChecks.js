export const isText = (value) => typeof value === 'string' && value.trim() !== '';

export const isPoint = (value) =>
  Array.isArray(value) && value.length === 2 && value.every(Number.isFinite);

export const isRange = (value) => isPoint(value) && value[0] < value[1];

export const isOptional = (isValid) => (value) => value === undefined || isValid(value);

export const isListOf = (isValid) => (value) =>
  Array.isArray(value) && value.length > 0 && value.every(isValid);

/**
 * Returns one problem for each property of `object` that fails its check.
 * @param {Record<string, [(value: unknown) => boolean, string]>} checks predicate and message
 */
export function checkProperties(object, field, checks) {
  if (typeof object !== 'object' || object === null) {
    return [{ field, message: 'must be an object' }];
  }
  return Object.entries(checks)
    .filter(([name, [isValid]]) => !isValid(object[name]))
    .map(([name, [, message]]) => ({ field: `${field}.${name}`, message }));
}
