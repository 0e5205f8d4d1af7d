/** The AsyncStorage keys that belong to the device, not to a person. */
export const SETTINGS_KEY = 'settings';
export const HAS_LAUNCHED_KEY = 'hasLaunched';

/** The `SecureStorage` key of the token and its user. */
export const SESSION_KEY = 'session';
