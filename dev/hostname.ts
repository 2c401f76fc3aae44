import Constants from 'expo-constants';

/** The computer that serves the bundle also runs the API. On a phone, `localhost` would be the phone. */
export function getDevHostname(): string {
  return new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}
