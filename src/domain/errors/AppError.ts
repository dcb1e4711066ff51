import type {CommonErrorCode} from './commonErrorCode';
import type {LayerErrorCode} from './layerErrorCode';
import type {ProjectImportErrorCode} from './projectImportErrorCode';

export type ErrorCode = CommonErrorCode | LayerErrorCode | ProjectImportErrorCode;

/** Values that the translated message interpolates. */
export type ErrorParameters = Record<string, string | number>;

interface AppErrorOptions {
  parameters?: ErrorParameters;
  cause?: unknown;
}

/** An expected failure. `message` is for programmers; screens translate `code` for the user. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;
  readonly cause: unknown;

  constructor(code: ErrorCode, message: string, {parameters = {}, cause}: AppErrorOptions = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.parameters = parameters;
    this.cause = cause;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}

/** Native modules reject with strings and plain objects as well as with Error instances. */
export function getTechnicalMessage(error: unknown): string {
  const hasMessage = typeof error === 'object' && error !== null && 'message' in error;
  return String(hasMessage ? error.message : error);
}
