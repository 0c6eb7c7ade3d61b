import { AxiosError } from 'axios';

import { initializeI18n } from '../../locales/i18n';
import { ApiError, getErrorCode, getErrorMessage } from './errors';

beforeAll(() => initializeI18n('zh'));

it("translates a code from a feature's locale file", () => {
  expect(getErrorMessage(new ApiError('invalid_code', 'Refused'))).toBe('验证码错误或已过期');
});

it("falls back to the server's message for an unknown code", () => {
  expect(getErrorMessage(new ApiError('added_later', 'A new reason'))).toBe('A new reason');
});

it("shows the server's message as text, not as a template", () => {
  const message = 'No $t(auth.tagline) in {{name}}';

  expect(getErrorMessage(new ApiError('added_later', message))).toBe(message);
});

it('tells a timeout from a lost connection', () => {
  expect(getErrorCode(new AxiosError('timeout', 'ETIMEDOUT'))).toBe('timeout');
});

it("treats a proxy's error page as an unavailable server", () => {
  const error = new AxiosError('502', 'ERR_BAD_RESPONSE', {}, {}, { status: 502, data: '<html>' });

  expect(getErrorCode(error)).toBe('service_unavailable');
});
