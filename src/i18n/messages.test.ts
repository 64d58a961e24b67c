import { collectMessages } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages: object, prefix = ''): Record<string, string> {
  const entries = Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : Object.entries(flattenMessages(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

const english = flattenMessages(collectMessages('en'));
const arabic = flattenMessages(collectMessages('ar'));
const listPlaceholders = (text: string) => [...new Set(text.match(/{{\w+}}/g))].sort();

test('each Arabic message has the placeholders of its English message', () => {
  const mismatchedKeys = Object.keys(english)
    .filter((key) => !PLURAL_SUFFIX.test(key))
    .filter((key) => listPlaceholders(english[key]).join() !== listPlaceholders(arabic[key]).join());

  expect(mismatchedKeys).toEqual([]);
});

test('each Arabic plural has all six forms', () => {
  const missingKeys = Object.keys(english)
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) => ['zero', 'one', 'two', 'few', 'many'].map((form) => key.replace(/other$/, form)))
    .filter((key) => !(key in arabic));

  expect(missingKeys).toEqual([]);
});
