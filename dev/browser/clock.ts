/** Returns a clock that starts at the ISO datetime `startTime`, or the system clock for null. */
export function createBrowserClock(startTime: string | null): () => Date {
  const offsetMs = startTime === null ? 0 : Date.parse(startTime) - Date.now();
  if (Number.isNaN(offsetMs)) throw new Error(`startTime is not an ISO datetime: ${startTime}`);
  return () => new Date(Date.now() + offsetMs);
}
