import type { Clock } from '@saleta/backend/lib/clock';

/** Runs with real time until it is held at an instant. */
export class HoldableClock implements Clock {
  heldAt: Date | null = null;

  now(): Date {
    return new Date(this.heldAt ?? Date.now());
  }
}
