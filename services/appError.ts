/** An error that the app can explain. It shows the translation `errors.<code>`. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** `status` is set only if the API answered. */
    readonly details: { status?: number; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}

/** Logs the failure of background work that has no caller to report to. */
export function reportError(error: unknown): void {
  console.error(error);
}
