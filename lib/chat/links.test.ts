import { splitLinks } from './links';

test.each([
  ['See https://example.com/a?b=1, then call', ['https://example.com/a?b=1']],
  ['Http://example.com (and https://example.org).', ['http://example.com', 'https://example.org']],
  ['javascript:alert(1) ftp://example.com file:///etc hola.es', []],
])('links in %j', (text, addresses) => {
  const parts = splitLinks(text);
  expect(parts.map((part) => part.text).join('')).toBe(text);
  expect(parts.flatMap((part) => part.href ?? [])).toEqual(addresses);
});
