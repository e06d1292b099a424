import { type ApiError, placePanic } from '@concierge/client';
import type { Place, PlaceTracker } from '@concierge/device';
import { panicPlaceMs } from '@concierge/rules';

const pauseMs = 2_000;

/** About five metres. A phone that lies still wanders this much, and each change is told to every console. */
const wanderDegrees = 0.00005;

const hasMoved = (from: Place | undefined, to: Place) =>
  !from || Math.hypot(to.lat - from.lat, to.lng - from.lng) > wanderDegrees;

/** Gives the open alarm each better position, until a minute after the press. `sent` is the one that it has. */
export async function sendLaterFixes(
  residentId: string,
  pressedAt: number,
  tracker: PlaceTracker,
  sent?: Place,
) {
  const leftMs = () => pressedAt + panicPlaceMs - Date.now();
  while (leftMs() > 0) {
    await new Promise((resume) => setTimeout(resume, pauseMs));
    const place = tracker.latest();
    // Timers stop while the app is off screen, and where the resident is much later is not ours to tell.
    if (!place || !hasMoved(sent, place) || leftMs() < -2 * pauseMs) continue;
    try {
      await placePanic(place, { residentId, timeout: 4 * pauseMs });
      sent = place;
    } catch (error) {
      // No alarm is open any more, or the resident has lost access.
      if ([401, 403, 404].includes((error as ApiError).status)) return;
    }
  }
}
