import { getServerUrl } from '../../scripts/getServerUrl';

test('a debug build defaults to the development server', () => {
  expect(getServerUrl(false, '')).toBe('http://127.0.0.1:8000');
});

test('a trailing slash is removed', () => {
  expect(getServerUrl(true, 'https://example.com/tilth/')).toBe(
    'https://example.com/tilth',
  );
});

test.each(['', 'http://example.com', 'example.com'])(
  'a release build refuses "%s"',
  (url) => {
    expect(() => getServerUrl(true, url)).toThrow('TILTH_SERVER_URL must be');
  },
);
