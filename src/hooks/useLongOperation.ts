import {useCallback, useEffect, useRef, useState} from 'react';
import {AppError} from '@/domain/errors/AppError';
import {roundToDecimals} from '@/domain/units';
import type {LongOperation} from '@/types/progress';

export interface LongOperationControl {
  isRunning: boolean;
  /** The completed fraction, or null before the first report. */
  progress: number | null;
  /** Rejects with the AppError `cancelled` while another operation runs, as after a double tap. */
  run: <Result>(
    operation: (options: Required<LongOperation>) => Promise<Result>,
  ) => Promise<Result>;
  cancel: () => void;
}

/** Runs one import, export or merge at a time, and cancels it when the component unmounts. */
export function useLongOperation(): LongOperationControl {
  const controller = useRef<AbortController | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);

  const run = useCallback<LongOperationControl['run']>(async operation => {
    if (controller.current) {
      throw new AppError('cancelled', 'run was called while another operation was running');
    }
    controller.current = new AbortController();
    setProgress(null);
    setIsRunning(true);
    try {
      return await operation({
        signal: controller.current.signal,
        // Rounding limits the operation to about 100 renders.
        onProgress: fraction => setProgress(roundToDecimals(fraction, 2)),
      });
    } finally {
      controller.current = null;
      setIsRunning(false);
    }
  }, []);

  const cancel = useCallback(() => controller.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  return {isRunning, progress, run, cancel};
}
