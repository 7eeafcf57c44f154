/**
 * Runs one task at a time for each subject. Calls made during a run share one further run, so each sees
 * fresh results.
 */
export function singleFlights() {
  const flights = new Map<string, { running: Promise<void>; next?: Promise<void> }>();

  return function fly(subject: string, task: () => Promise<void>): Promise<void> {
    const flight = flights.get(subject);
    const again = () => fly(subject, task);
    if (flight) return (flight.next ??= flight.running.then(again, again));
    const running = task().finally(() => flights.delete(subject));
    flights.set(subject, { running });
    return running;
  };
}
