import { useSyncExternalStore } from 'react';
import { MINUTE } from '@/constants/time';
import { adoptNewZone, readClockSettings } from '@/device/clock';
import { onForeground } from '@/device/foreground';
import { dayOf } from '@/lib/days';
import { refreshQueries } from './queryClient';
import { hasUnsavedWork } from './unsavedWork';

const listeners = new Set();
let clock = null;
let startingZone;
let timer;
let stopWatchingForeground;

function current() {
	clock ??= { now: Date.now(), ...readClockSettings() };
	startingZone ??= clock.zone;
	return clock;
}

// Restarting would lose an open form's input, so that waits for a later tick.
function leaveOldZone() {
	if (current().zone !== startingZone && !hasUnsavedWork()) adoptNewZone();
}

function tick() {
	const { zone } = current();
	clock = null;
	if (current().zone !== zone) refreshQueries(null);
	leaveOldZone();
	listeners.forEach((listener) => listener());
	scheduleTick();
}

function scheduleTick() {
	clearTimeout(timer);
	timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
}

function subscribe(listener) {
	if (listeners.size === 0) {
		leaveOldZone();
		stopWatchingForeground = onForeground(tick);
		scheduleTick();
	}
	listeners.add(listener);
	return () => {
		listeners.delete(listener);
		if (listeners.size > 0) return;
		clearTimeout(timer);
		stopWatchingForeground();
		clock = null;
	};
}

const useClock = (select) => useSyncExternalStore(subscribe, () => select(current()));

/** The time, renewed every minute and whenever the app comes to the front. */
export const useNow = () => useClock(({ now }) => now);

export const useToday = () => useClock(({ now }) => dayOf(now));

export const useZone = () => useClock(({ zone }) => zone);

export const useUses24Hours = () => useClock(({ uses24Hours }) => uses24Hours);
