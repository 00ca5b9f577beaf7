/** The variables that Babel inlines into services/native/buildConfig.ts. */
const BUILD_VARIABLE_NAMES = [
  'API_PORT',
  'APP_API_URL',
  'APP_GOOGLE_IOS_CLIENT_ID',
  'APP_GOOGLE_WEB_CLIENT_ID',
];

function validateReleaseEnvironment({ APP_API_URL = '' }) {
  if (!APP_API_URL.startsWith('https://') || !URL.canParse(APP_API_URL)) {
    throw new Error(`A release build needs an https URL in APP_API_URL; got "${APP_API_URL}".`);
  }
}

module.exports = { BUILD_VARIABLE_NAMES, validateReleaseEnvironment };
