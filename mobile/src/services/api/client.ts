import { isAxiosError } from 'axios';

import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 10_000;

/** The axios instance behind the generated functions. */
export const http = client.instance;

export function configureApiClient(apiUrl: string): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}

/**
 * Attaches `token` to every request until the returned function is called.
 * Calls `onTokenRefused` when the server answers one of those requests with status 401.
 */
export function authorizeRequests(token: string, onTokenRefused: () => void): () => void {
  const authorization = `Bearer ${token}`;
  const requestInterceptor = http.interceptors.request.use((config) => {
    config.headers.setAuthorization(authorization);
    return config;
  });
  const responseInterceptor = http.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) onTokenRefused();
    return Promise.reject(error);
  });
  return () => {
    http.interceptors.request.eject(requestInterceptor);
    http.interceptors.response.eject(responseInterceptor);
  };
}

/** Resolves a path that the server returned, such as an image's, against the API's address. */
export function resolveApiUrl(path: string): string {
  return http.getUri({ url: path, baseURL: client.getConfig().baseURL });
}
