import fc from 'fast-check';
import { z } from 'zod';

const SEED = 7;
const VALUES_PER_FIELD = 8;

const BAD_TEXTS = [
  '',
  ' ',
  'a\0b',
  'x'.repeat(5000),
  "'; -- %_\\",
  '__proto__',
  'constructor',
  '{{count}} $t(errors.required)',
  '-1',
  '1e400',
  '99999999999',
  '2026-02-30',
  '0000-01-01',
  '1970-01-01',
  '2199-12-31',
  '9999-12-31T23:59:59-23:59',
  '1970-01-01T00:00:00+23:59',
  '24:00',
  '00000000-0000-0000-0000-000000000000',
];
const BAD_VALUES = [
  ...BAD_TEXTS,
  '\ud800',
  undefined,
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e308,
  5e-324,
  [],
  [null],
  [[]],
  {},
  { length: 1 },
];

/** The path of every property and first array item that a JSON Schema allows. */
function listFieldPaths(jsonSchema, path = []) {
  const { properties = {}, items, anyOf = [], oneOf = [], allOf = [] } = jsonSchema;
  const children = [...Object.entries(properties), ...(items ? [[0, items]] : [])];
  return [
    ...children.flatMap(([key, child]) => [
      [...path, key],
      ...listFieldPaths(child, [...path, key]),
    ]),
    ...[...anyOf, ...oneOf, ...allOf].flatMap((variant) => listFieldPaths(variant, path)),
  ];
}

/** A seeded sample of `values` for each field of `schema`. */
function listFieldValues(schema, values) {
  if (!schema) return [];
  const paths = listFieldPaths(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
  const uniquePaths = [...new Map(paths.map((path) => [path.join(), path])).values()];
  const sampleArbitrary = fc.subarray(values, {
    minLength: VALUES_PER_FIELD,
    maxLength: VALUES_PER_FIELD,
  });
  const samples = fc.sample(sampleArbitrary, {
    seed: SEED + uniquePaths.join().length,
    numRuns: uniquePaths.length,
  });
  return uniquePaths.flatMap((path, index) => samples[index].map((value) => ({ path, value })));
}

function replaceAtPath(target, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(target ?? [])] : { ...target };
  copy[key] = replaceAtPath(copy[key], remainingPath, value);
  return copy;
}

/** Copies of a valid request to `route`, each with one field of its body, query or path replaced. */
export function listMutatedRequests(route, { url, body }) {
  const [pathname, queryString = ''] = url.split('?');

  const bodyMutations = listFieldValues(route.body, BAD_VALUES).map(({ path, value }) => ({
    url,
    body: replaceAtPath(body, path, value),
  }));
  const queryMutations = listFieldValues(route.query, BAD_TEXTS).map(({ path, value }) => {
    const query = new URLSearchParams(queryString);
    query.set(path[0], value);
    return { url: `${pathname}?${query}`, body };
  });
  const pathMutations = listFieldValues(route.params, BAD_TEXTS).map(({ path, value }) => {
    const segmentIndex = route.url.split('/').indexOf(`:${path[0]}`);
    const segments = pathname.split('/').with(segmentIndex, encodeURIComponent(value));
    return { url: `${segments.join('/')}?${queryString}`, body };
  });
  return [...bodyMutations, ...queryMutations, ...pathMutations];
}
