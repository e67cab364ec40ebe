const {assertReleaseApiUrl} = require('./env.config');

test.each(['', 'crm.example.com', 'http://crm.example.com'])(
  'rejects API_URL "%s" for a release build',
  apiUrl => {
    expect(() => assertReleaseApiUrl(apiUrl)).toThrow(
      `API_URL must be an https URL in a release build, received "${apiUrl}"`,
    );
  },
);

test('accepts an https API_URL for a release build', () => {
  expect(() => assertReleaseApiUrl('https://crm.example.com')).not.toThrow();
});
