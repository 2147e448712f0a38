import { numberInLink } from './links';

test.each([
  ['tel:+998%2071%20000-00-01', '+998710000001'],
  ['TEL://2045', '2045'],
  ['sips:2045@pbx.example.uz;transport=tls', '2045'],
  ['sip:dilnoza@pbx.example.uz', null],
  ['tel:%E0%A4%A', null],
  ['https://example.uz/2045', null]
])('%s holds the number %s', (link, number) => {
  expect(numberInLink(link)).toBe(number);
});
