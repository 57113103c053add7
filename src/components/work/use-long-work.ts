import { useCallback, useEffect, useRef, useState } from 'react';
import { Cancelled, type OnProgress } from '@/domain/work/progress';

const DRAW_EVERY_MS = 100;

export interface LongWork {
  /** From 0 to 1, or null while nothing runs. */
  readonly done: number | null;
  /** Gives undefined where the job was cancelled, or another was still running. Other errors are thrown. */
  run<Result>(job: (onProgress: OnProgress) => Promise<Result>): Promise<Result | undefined>;
  cancel(): void;
}

/** Runs one job at a time. Leaving the screen cancels it. */
export function useLongWork(): LongWork {
  const [done, setDone] = useState<number | null>(null);
  const running = useRef<AbortController | null>(null);
  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback<LongWork['run']>(async (job) => {
    if (running.current) return undefined;
    const { signal } = (running.current = new AbortController());
    let drawnAt = 0;
    setDone(0);
    try {
      return await job(async (share) => {
        if (Date.now() - drawnAt >= DRAW_EVERY_MS) {
          setDone(share);
          await new Promise((resolve) => setTimeout(resolve));
          drawnAt = Date.now();
        }
        if (signal.aborted) throw new Cancelled();
      });
    } catch (error) {
      if (error instanceof Cancelled) return undefined;
      throw error;
    } finally {
      running.current = null;
      setDone(null);
    }
  }, []);

  return { done, run, cancel };
}
