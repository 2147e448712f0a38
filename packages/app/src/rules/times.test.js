import { formatDay } from './times';

test.each([
  ['uz-Latn', '4 yanvar 2020'],
  ['uz-Cyrl', '4 январ 2020'],
  ['ru', '4 января 2020'],
  ['en', '4 January 2020']
])('a date in %s is %s', (language, text) => {
  expect(formatDay(new Date(2020, 0, 4), { language })).toBe(text);
});
