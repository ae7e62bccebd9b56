import Constants from 'expo-constants';

/** The server serves the browser app, so its address is the page's unless the build names another. */
export const API_URL: string = Constants.expoConfig?.extra?.apiUrl ?? window.location.origin;
