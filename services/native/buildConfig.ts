import { Platform } from 'react-native';

// Babel replaces each `process.env` variable with its value at build time. metro.config.js loads
// the values from .env and refuses to build a release bundle without an https APP_API_URL.
declare const process: { env: Record<string, string | undefined> };

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const DEVELOPMENT_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
const DEVELOPMENT_API_URL = `http://${DEVELOPMENT_HOST}:${process.env.API_PORT || 8000}`;

export const buildConfig = {
  apiUrl: (process.env.APP_API_URL || DEVELOPMENT_API_URL).replace(/\/+$/, ''),
  googleWebClientId: process.env.APP_GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: process.env.APP_GOOGLE_IOS_CLIENT_ID,
};
