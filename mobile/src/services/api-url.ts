import Constants from 'expo-constants';

function readApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when the app was built');
  return apiUrl;
}

export const API_URL = readApiUrl();
