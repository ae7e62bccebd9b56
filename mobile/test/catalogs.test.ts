import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SHARED_CATALOGS } from '@shiftlark/domain/messages/catalog';
import { en } from '../src/i18n/en';
import { es } from '../src/i18n/es';
import { pt } from '../src/i18n/pt';

const SOURCE_DIRECTORY = join(__dirname, '../src');

/** The `[dotted key, text]` of every message in `catalog`. */
function listMessages(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listMessages(value, `${prefix}${name}.`),
  );
}

function mapPlaceholders(catalog) {
  return Object.fromEntries(
    listMessages(catalog).map(([key, text]) => [key, new Set(text.match(/\{\{.*?\}\}/g))]),
  );
}

/** A pattern for each dotted string in the source. A template's `${…}` matches any one segment. */
function listKeyPatterns() {
  const literals = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .flatMap(
      (source) =>
        source.replace(/\.\$\{[^}]*\}/g, '.*').match(/(?<=['`])\w+\.[\w.*]+(?=['`])/g) ?? [],
    );
  return [...new Set(literals)].map(
    (literal) =>
      new RegExp(`^${literal.replaceAll('.', '\\.').replaceAll('*', '\\w+')}(\\.|_one$|_other$|$)`),
  );
}

test("each of the app's own messages is used", () => {
  const patterns = listKeyPatterns();
  const ownKeys = listMessages(en)
    .map(([key]) => key)
    .filter((key) => !(key.split('.')[0] in SHARED_CATALOGS.en));

  expect(ownKeys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test.each([
  ['Portuguese', pt],
  ['Spanish', es],
])('%s messages have the placeholders of the English ones', (_name, catalog) => {
  expect(mapPlaceholders(catalog)).toEqual(mapPlaceholders(en));
});
