import { splitAtLinks } from './textLinks';

test.each([
  ['See https://example.com/plan?day=2.', 'web', 'https://example.com/plan?day=2'],
  ['(www.example.com)', 'web', 'www.example.com'],
  ['https://wa.me/01005550101', 'web', 'https://wa.me/01005550101'],
  ['Call 0100 555 0101 24 hours a day', 'phone', '0100 555 0101'],
  ['Call +20 2 2555 0101.', 'phone', '+20 2 2555 0101'],
  ['Call 03 4567890 9 am', 'phone', '03 4567890'],
  ['www.example.com\u200f', 'web', 'www.example.com'],
  ['Call +44 20 7946 0958.', 'phone', '+44 20 7946 0958'],
  ['اتصل على ٠١٠٠٥٥٥٠١٠١، شكرًا', 'phone', '٠١٠٠٥٥٥٠١٠١'],
])('"%s" has one %s link', (text, kind, expected) => {
  expect(splitAtLinks(text).filter((segment) => segment.kind !== 'plain')).toEqual([{ kind, text: expected }]);
});

test.each([
  'On 02-03-2027 10:00',
  'On 05-02-2027 10 am',
  'EGP 1500000000',
  'javascript:alert(1)',
  'geeran://profile',
  '<b>Bold</b>',
])('"%s" stays plain text', (text) => {
  expect(splitAtLinks(text)).toEqual([{ kind: 'plain', text }]);
});

test('the text around links is kept', () => {
  const segments = splitAtLinks('Call 01005550101\nor see www.example.com.');

  expect(segments.map(({ text }) => text)).toEqual(['Call ', '01005550101', '\nor see ', 'www.example.com', '.']);
});
