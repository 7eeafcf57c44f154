import { useCallback, useRef, useState } from 'react';
import { toFailure, type Failure } from '@/services/failure';

export type Attempt<T> = { ok: true; value: T } | { ok: false; failure: Failure };

/** Runs something that can fail, and keeps whether it is busy and why it last failed. It never rejects. */
export function useAttempt() {
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const running = useRef(0);

  const attempt = useCallback(async <T>(work: () => Promise<T>): Promise<Attempt<T>> => {
    running.current += 1;
    setBusy(true);
    setFailure(null);
    try {
      return { ok: true, value: await work() };
    } catch (error) {
      const failed = toFailure(error);
      setFailure(failed);
      return { ok: false, failure: failed };
    } finally {
      running.current -= 1;
      setBusy(running.current > 0);
    }
  }, []);

  return { attempt, isBusy, failure, clearFailure: useCallback(() => setFailure(null), []) };
}
