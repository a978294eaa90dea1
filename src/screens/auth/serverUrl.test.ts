import { parseServerUrl } from './serverUrl';

test.each([
  [' CRM.Firm.example/ ', 'https://crm.firm.example'],
  ['http://localhost:4000', 'http://localhost:4000'],
  ['https://firm.example/Millrace/', 'https://firm.example/Millrace'],
])('the address "%s" becomes %s', (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl);
});

test.each(['', 'my firm', 'ftp://firm.example', 'https://firm.example@other.example'])(
  'the address "%s" is refused',
  text => {
    expect(parseServerUrl(text)).toBeNull();
  },
);
