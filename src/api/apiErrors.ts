import { AxiosError, HttpStatusCode, isAxiosError } from 'axios';

import type { ValidationErrorResponse } from './types';

function hasStatus(error: unknown, status: HttpStatusCode): boolean {
  return isAxiosError(error) && error.response?.status === status;
}

export function isUnauthorizedError(error: unknown): boolean {
  return hasStatus(error, HttpStatusCode.Unauthorized);
}

export function isNotFoundError(error: unknown): boolean {
  return hasStatus(error, HttpStatusCode.NotFound);
}

export function isRateLimitError(error: unknown): boolean {
  return hasStatus(error, HttpStatusCode.TooManyRequests);
}

/** Whether a smaller request could succeed: it timed out, or a proxy refused its size. */
export function isOversizedRequestError(error: unknown): boolean {
  const isTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
  return isTimeout || hasStatus(error, HttpStatusCode.PayloadTooLarge);
}

/** The response's `Retry-After` delay, or 0 when it has none. */
export function getRetryAfterMs(error: unknown): number {
  const seconds = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : 0;
  return seconds > 0 ? seconds * 1000 : 0;
}

/** The indexes of the records that a 422 response to a push names. Empty for any other error. */
export function getRefusedIndexes(error: unknown): Set<number> {
  if (!hasStatus(error, HttpStatusCode.UnprocessableEntity)) return new Set();
  const fieldErrors = (error as AxiosError<ValidationErrorResponse>).response?.data.errors ?? [];
  return new Set(fieldErrors.flatMap(({ index }) => (index === null ? [] : [index])));
}

/** A rejection handler for calls that are unnecessary once the token is revoked. */
export function ignoreUnauthorizedError(error: unknown): undefined {
  if (!isUnauthorizedError(error)) throw error;
}
