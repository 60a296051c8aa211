import { parseApiUrl } from '../../buildSettings.cjs';

test.each(['http://localhost:4000', 'api.example.com', 'api.example.com:443', ''])(
  'a release refuses "%s"',
  value => {
    expect(() => parseApiUrl(value, { isRelease: true })).toThrow(
      'API_URL must start with https://',
    );
  },
);

test('a debug build accepts HTTP', () => {
  expect(parseApiUrl('http://localhost:4000', { isRelease: false })).toBe('http://localhost:4000');
});

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://example.com/api/', { isRelease: true })).toBe(
    'https://example.com/api',
  );
});
