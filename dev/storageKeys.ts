/** AsyncStorage keys of the dev entry. In a browser they are `localStorage` keys. */
export const API_URL_KEY = 'dev.apiUrl';
export const DEV_CONTROLS_KEY = 'dev.controls';
export const TOKEN_KEY = 'dev.token';
