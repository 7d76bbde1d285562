import { trackUrlSchema } from './trackUrl';

test('removes the whitespace around a URL', () => {
  expect(trackUrlSchema.parse(' https://example.org/a.gpx\n')).toBe('https://example.org/a.gpx');
});

test.each(['http://127.0.0.1:8080/a', 'HTTPS://example.org?id=1'])('accepts %s', (url) => {
  expect(trackUrlSchema.safeParse(url).success).toBe(true);
});

test.each(['', 'example.org', 'https://', 'http://a b', 'file:///a.gpx', 'ftp://example.org'])(
  'rejects "%s"',
  (url) => {
    expect(trackUrlSchema.safeParse(url).success).toBe(false);
  },
);
