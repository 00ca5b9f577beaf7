const { validateReleaseEnvironment } = require('./buildEnvironment');

test('accepts an https API URL for a release', () => {
  expect(() => validateReleaseEnvironment({ APP_API_URL: 'https://example.com' })).not.toThrow();
});

test.each([undefined, '', 'http://example.com', 'example.com', 'https://'])(
  'refuses the API URL %p for a release',
  apiUrl => {
    expect(() => validateReleaseEnvironment({ APP_API_URL: apiUrl })).toThrow('APP_API_URL');
  },
);
