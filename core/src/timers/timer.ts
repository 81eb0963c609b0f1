/** What the cook asked for: which time, in which step of which recipe. */
export interface TimerRequest {
  id: string;
  recipeId: string;
  label: string;
  seconds: number;
}

/**
 * Plain JSON. A running timer holds the moment at which it ends, in epoch milliseconds, so it keeps
 * true time while the app is locked or closed.
 */
export type Timer = TimerRequest &
  ({ state: 'running'; endsAt: number } | { state: 'paused'; leftMs: number });

function running({ id, recipeId, label, seconds }: TimerRequest, endsAt: number): Timer {
  return { id, recipeId, label, seconds, state: 'running', endsAt };
}

export function startTimer(request: TimerRequest, now: number): Timer {
  return running(request, now + request.seconds * 1000);
}

export function remainingMs(timer: Timer, now: number): number {
  return timer.state === 'paused' ? timer.leftMs : Math.max(0, timer.endsAt - now);
}

export function isFinished(timer: Timer, now: number): boolean {
  return remainingMs(timer, now) === 0;
}

/** A timer that has finished stays finished. */
export function pauseTimer(timer: Timer, now: number): Timer {
  if (isFinished(timer, now)) return timer;
  const { id, recipeId, label, seconds } = timer;
  return { id, recipeId, label, seconds, state: 'paused', leftMs: remainingMs(timer, now) };
}

export function resumeTimer(timer: Timer, now: number): Timer {
  return timer.state === 'paused' ? running(timer, now + timer.leftMs) : timer;
}

/** Adds time. A timer that has finished runs again for that long from now. */
export function extendTimer(timer: Timer, seconds: number, now: number): Timer {
  const leftMs = remainingMs(timer, now) + seconds * 1000;
  const longer = { ...timer, seconds: timer.seconds + seconds };
  return longer.state === 'paused' ? { ...longer, leftMs } : running(longer, now + leftMs);
}

/** "1:30", "35:00", "1:05:00". It rounds up, so that 0:00 shows only when the time is over. */
export function formatClock(ms: number): string {
  const total = Math.max(0, Math.ceil(ms / 1000));
  const hours = Math.floor(total / 3600);
  const minutes = Math.floor(total / 60) % 60;
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  const head = hours > 0 ? `${hours}:${twoDigits(minutes)}` : String(minutes);
  return `${head}:${twoDigits(total % 60)}`;
}
