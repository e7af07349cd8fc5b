// Reads the server's source, so that a new error code cannot reach users untranslated.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findCodeText, setLanguage } from '.';
import { en } from './en';

const SOURCE_DIRECTORY = join(__dirname, '../../server/rifqa');
const SOURCES = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((path) => path.endsWith('.py'))
  .map((path) => ({ path, text: readFileSync(join(SOURCE_DIRECTORY, path), 'utf8') }));

const CODE_PATTERNS = {
  errors: [
    /(?<!InvalidField|Validation)Error\(\s*"([a-z_]+)",/g,
    /__init__\(\s*"([a-z_]+)",/g,
    /"code": "([a-z_]+)"/g,
    /\bcode = "([a-z_]+)" if .* else "([a-z_]+)"/g,
    /reject_until\(.*"([a-z_]+)"\)/g,
  ],
  fieldErrors: [
    /InvalidFieldError\(\s*[^,()]+,\s*"([a-z_]+)"/g,
    /ValidationError\([^"()]*"([a-z_]+)[":]/g,
    /\berror="([a-z_]+)[":]/g,
  ],
};
const CODE_ENUMS = { errors: 'Restriction', fieldErrors: 'MediaFailure' };
const CODES_WITHOUT_OWN_TEXT = [
  // Shown as `common.errors.unknown`.
  'bad_request',
  'internal_server_error',
  // Shown as one of `moderation.chargeStatuses`.
  'charge_not_captured',
  // Shown as a field error by the product editor.
  'stock_changed',
  // Answers an image or a player, which shows its own failure state.
  'url_expired',
];

function listServerCodes(group) {
  const source = SOURCES.map(({ text }) => text).join('\n');
  const [enumSource] = new RegExp(`class ${CODE_ENUMS[group]}\\(StrEnum\\):.*?\n\n\n`, 's').exec(
    source,
  );
  const matches = [
    ...CODE_PATTERNS[group].flatMap((pattern) => [...source.matchAll(pattern)]),
    ...enumSource.matchAll(/ = "([a-z_]+)"/g),
  ];
  const codes = new Set(matches.flatMap((match) => match.slice(1)));
  return [...codes].filter((code) => !CODES_WITHOUT_OWN_TEXT.includes(code));
}

test.each([
  ['errors', 'en'],
  ['errors', 'ar'],
  ['fieldErrors', 'en'],
  ['fieldErrors', 'ar'],
])('each of the server’s %s has a text in %s', (group, language) => {
  setLanguage(language);
  const codes = listServerCodes(group);

  expect(codes.length).toBeGreaterThan(20);
  expect(codes.filter((code) => !findCodeText(group, code))).toEqual([]);
});

test('only the files that CODE_PATTERNS and CODE_ENUMS cover raise a code from a variable', () => {
  const pattern = /raise (Conflict|Forbidden|RateLimit|Unauthorized|Unavailable)Error\(\s*\w/;

  const paths = SOURCES.filter(({ text }) => pattern.test(text)).map(({ path }) => path);

  expect(paths.sort()).toEqual([
    'accounts/codes.py',
    'chat/messages.py',
    'disputes/service.py',
    'ratings/visits.py',
  ]);
});

test.each(['errors', 'fieldErrors'])('no two areas define one code in %s', (group) => {
  const codes = Object.values(en).flatMap((area) => Object.keys(area[group] ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
