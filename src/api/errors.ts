import type { FieldError, Problem } from './generated/sdk';

/** The server answered with an RFC 9457 problem. */
export class ProblemError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: FieldError[];
  /** The `Retry-After` header, if the response has one. */
  readonly retryAfterSec: number | undefined;

  constructor(problem: Problem, retryAfterSec?: number) {
    super(`request failed with status ${problem.status} and code "${problem.code}"`);
    this.name = 'ProblemError';
    this.status = problem.status;
    this.code = problem.code;
    this.fieldErrors = problem.errors ?? [];
    this.retryAfterSec = retryAfterSec;
  }
}

/** No response came from our server: offline, a timeout, or an answer by a proxy or a portal. */
export class NetworkError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'NetworkError';
  }
}

/** Returns whether the same request may succeed later: a network failure, a 408 or a 5xx. */
export function isRetryableError(error: unknown): boolean {
  if (error instanceof ProblemError) {
    return error.status === 408 || error.status >= 500;
  }
  return error instanceof NetworkError;
}

export function hasProblemCode(error: unknown, code: string): boolean {
  return error instanceof ProblemError && error.code === code;
}
