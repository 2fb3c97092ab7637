import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import { MINUTE } from '@/constants/time';
import { readClockSettings } from '@/device/clock';
import { onForeground } from '@/device/foreground';
import { dayOf, wholeMinute } from '@/lib/days';

const readClock = () => ({ now: Date.now(), ...readClockSettings() });

const useClock = create(readClock);

// Within one minute, a new `now` would only make the screens work everything out again.
function renewed({ now }) {
	const clock = readClock();
	return wholeMinute(clock.now) === wholeMinute(now) ? { ...clock, now } : clock;
}

/** For the root: renews the clock every minute and whenever the app comes to the front. */
export function useClockTicking() {
	useLayoutEffect(() => {
		let timer;
		function tick() {
			useClock.setState(renewed);
			clearTimeout(timer);
			timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
		}
		tick();
		const stopWatching = onForeground(tick);
		return () => {
			clearTimeout(timer);
			stopWatching();
		};
	}, []);
}

export const useNow = () => useClock(({ now }) => now);

export const useToday = () => useClock(({ now }) => dayOf(now));

export const useZone = () => useClock(({ zone }) => zone);

export const useUses24Hours = () => useClock(({ uses24Hours }) => uses24Hours);
