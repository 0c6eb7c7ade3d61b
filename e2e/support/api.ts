import type { ProfileUpdate, SignInResponse } from '../../mobile/src/services/api/generated';

export interface TestUser extends SignInResponse {
  email: string;
  password: string;
}

export type TestUserFields = ProfileUpdate & { role?: 'learner' | 'admin' };

interface RequestOptions {
  /** The caller. Without one the request is anonymous. */
  as?: Pick<TestUser, 'token'>;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Calls the test server directly, to arrange data. Throws unless the status is 2xx. */
export async function callApi<Reply>(
  method: string,
  path: string,
  { as, body, headers }: RequestOptions = {},
): Promise<Reply> {
  const response = await fetch(`${process.env.E2E_API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(as && { Authorization: `Bearer ${as.token}` }),
      ...headers,
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

/** Creates an account with a complete profile. */
export function createUser(fields: TestUserFields = {}): Promise<TestUser> {
  return callApi('POST', '/dev/users', { body: { nickname: 'Lin', identity: 'high', ...fields } });
}

/** Signs `user` in again, as a second device would. */
export async function signInAgain(user: TestUser): Promise<TestUser> {
  const body = { email: user.email, password: user.password };
  return { ...user, ...(await callApi<SignInResponse>('POST', '/auth/password', { body })) };
}
