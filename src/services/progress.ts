import {AppError} from '@/domain/errors/AppError';
import type {LongOperation} from '@/types/progress';

/** Call between batches. It lets the screen render, and throws if the user has cancelled. */
export async function reportProgress(operation: LongOperation, fraction: number): Promise<void> {
  operation.onProgress?.(fraction);
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  assertNotCancelled(operation);
}

export function assertNotCancelled({signal}: LongOperation): void {
  if (signal?.aborted) {
    throw new AppError('cancelled', 'the signal of the operation was aborted');
  }
}

/** Returns an operation for one stage, whose progress maps to the range from `start` to `end`. */
export function createStage(operation: LongOperation, start: number, end: number): LongOperation {
  return {
    signal: operation.signal,
    onProgress: fraction => operation.onProgress?.(start + fraction * (end - start)),
  };
}
