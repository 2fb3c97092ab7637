import { useSyncExternalStore } from 'react';
import { MINUTE } from '@/constants/time';
import { adoptNewZone, readClockSettings } from '@/device/clock';
import { onForeground } from '@/device/foreground';
import { dayOf } from '@/lib/days';
import { refreshQueries } from './queryClient';

const listeners = new Set();
let clock = null;
let timer;
let stopWatchingForeground;

const current = () => (clock ??= { now: Date.now(), ...readClockSettings() });

function tick() {
	const { zone } = current();
	clock = null;
	if (current().zone !== zone) {
		adoptNewZone();
		refreshQueries(null);
	}
	listeners.forEach((listener) => listener());
	scheduleTick();
}

function scheduleTick() {
	clearTimeout(timer);
	timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
}

function subscribe(listener) {
	if (listeners.size === 0) {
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
