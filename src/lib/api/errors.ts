import { isAxiosError } from 'axios';

export const SERVER_ERROR_MESSAGE = 'Deedbook is having trouble. Try again in a moment.';

/** Returns undefined if error is not an HTTP response. */
export function getResponseStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

export function isAccountDeletedError(error: unknown): boolean {
  return isAxiosError(error) && error.response?.data?.detail === 'account_deleted';
}

/** Returns true for a 4xx response that repeating the request cannot change. */
export function isPermanentRefusal(error: unknown): boolean {
  const status = getResponseStatus(error) ?? 0;
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

/** Returns the sentence that a screen shows for a failed request. */
export function describeRequestError(error: unknown): string {
  if (isNetworkError(error))
    return 'We couldn’t reach Deedbook. Check your connection and try again.';
  if (getResponseStatus(error) === 429)
    return 'That was a lot at once. Wait a moment and try again.';
  if ((getResponseStatus(error) ?? 0) >= 500) return SERVER_ERROR_MESSAGE;
  return 'Something went wrong. Please try again.';
}
