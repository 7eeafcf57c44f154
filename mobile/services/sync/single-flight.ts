/** Runs `task` once at a time. Calls made during a run share one further run, so each sees fresh results. */
export function singleFlight(task: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let next: Promise<void> | null = null;

  const start = (): Promise<void> => {
    if (!running) return (running = task().finally(() => (running = null)));
    const again = () => {
      next = null;
      return start();
    };
    return (next ??= running.then(again, again));
  };
  return start;
}
