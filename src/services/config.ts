import Constants from 'expo-constants';

/** What app.config.ts took from the environment at build time. An empty string is "not set". */
export type Config = { chartUrl: string; hasGoogleKey: boolean };

export function buildConfig(): Config {
  return { chartUrl: '', hasGoogleKey: false, ...Constants.expoConfig?.extra };
}
