/** Lets the caller of an import, export or merge follow and cancel it. */
export interface LongOperation {
  /** Aborting rejects the operation with the AppError `cancelled`. */
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}
