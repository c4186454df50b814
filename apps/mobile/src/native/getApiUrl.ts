import Config from 'react-native-config';

export function getApiUrl(): string {
  if (!Config.API_URL) {
    throw new Error('API_URL is missing from the env file that this build was made with');
  }
  return Config.API_URL;
}
