import * as fc from 'fast-check';

const DAY_MS = 86_400_000;

const nestDeeply = (depth) => JSON.parse(`${'['.repeat(depth)}${']'.repeat(depth)}`);

/** Values that pass careless validation, and that PostgreSQL or `Date` then refuse. */
const HOSTILE_VALUES = fc.constantFrom(
  ...[null, true, '', ' ', [], {}, [[]], [null], { toString: 1 }],
  ...[
    '\0',
    'a\0b',
    '\ud800',
    '%',
    "'; --",
    '__proto__',
    '\u0130'.repeat(60),
    '𝑥'.repeat(60),
    'x'.repeat(5000),
  ],
  ...[
    '2027-02-30',
    '2027-02-30T00:00:00Z',
    '0000-01-01T00:00:00Z',
    '2999-12-31T23:59:59-14:00',
    '1900-01-01',
  ],
  ...[-1, 0, 0.5, 2 ** 15, 2 ** 31, 2 ** 53, 1e308],
  'urn:uuid:00000000-0000-4000-8000-000000000000',
  '00000000-0000-4000-8000-000000000000',
  nestDeeply(500),
);

const createFutureInstant = (dayCount) => new Date(Date.now() + dayCount * DAY_MS).toISOString();

const STRINGS_BY_FORMAT = {
  uuid: fc.uuid(),
  date: fc.nat(30).map((dayCount) => createFutureInstant(dayCount).slice(0, 10)),
  'date-time': fc.nat(30).map(createFutureInstant),
  'time-zone': fc.constantFrom('UTC', 'Asia/Kolkata', 'America/St_Johns'),
  'email-address': fc.emailAddress(),
};

function createObjectArbitrary({ properties = {}, required = [] }, knownValues) {
  const fields = Object.entries(properties).map(([name, schema]) => [
    name,
    createFieldArbitrary(name, schema, knownValues),
  ]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required });
}

function createValidArbitrary(schema, knownValues) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.allOf) {
    return fc
      .tuple(...schema.allOf.map((part) => createValidArbitrary(part, knownValues)))
      .map((parts) => Object.assign({}, ...parts));
  }
  switch ([schema.type].flat()[0]) {
    case 'string':
      if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
      return (
        STRINGS_BY_FORMAT[schema.format] ??
        fc.string({ unit: 'grapheme', minLength: schema.minLength ?? 1 })
      );
    case 'integer':
    case 'number':
      return fc.integer({
        min: schema.minimum ?? 0,
        max: schema.maximum ?? Number.MAX_SAFE_INTEGER,
      });
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(createValidArbitrary(schema.items, knownValues), {
        minLength: schema.minItems ?? 0,
        maxLength: 3,
      });
    default:
      return createObjectArbitrary(schema, knownValues);
  }
}

/** Mostly valid, and mostly the caller's real ids, so that requests reach the services and their SQL. */
function createFieldArbitrary(name, schema, knownValues) {
  return fc.oneof(
    { weight: 2, arbitrary: createValidArbitrary(schema, knownValues) },
    {
      weight: 6,
      arbitrary:
        name in knownValues
          ? fc.constant(knownValues[name])
          : createValidArbitrary(schema, knownValues),
    },
    { weight: 2, arbitrary: HOSTILE_VALUES },
  );
}

const encodeParameter = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

/** Returns an arbitrary `{ url, body }` for an operation of the contract. */
export function createRequestArbitrary({ path, parameters, bodySchema }, knownValues) {
  const parameterSchema = {
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
  const bodies = bodySchema
    ? fc.oneof(
        { weight: 19, arbitrary: createValidArbitrary(bodySchema, knownValues) },
        { weight: 1, arbitrary: HOSTILE_VALUES },
      )
    : fc.constant(undefined);
  return fc
    .tuple(createObjectArbitrary(parameterSchema, knownValues), bodies)
    .map(([values, body]) => {
      const query = Object.entries(values)
        .filter(([name]) => !path.includes(`{${name}}`))
        .map(([name, value]) => `${name}=${encodeParameter(value)}`);
      const filledPath = path.replace(/\{(\w+)\}/g, (match, name) => encodeParameter(values[name]));
      return { url: query.length > 0 ? `${filledPath}?${query.join('&')}` : filledPath, body };
    });
}
