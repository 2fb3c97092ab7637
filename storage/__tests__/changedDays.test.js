import { setZone } from '@/testing/zone';
import { canChangeDays } from '../days';

beforeEach(() => setZone('Europe/Berlin'));

test.each([
	['entries:2026-06-15', true],
	['entries:2026-05-20', true],
	['entries:2026-07-10', true],
	['entries:2026-04-01', false],
	['entries:2026-09-01', false],
	['steps:2026-06', true],
	['steps:2026-05', false],
	['steps:2026-07', false],
	['settings:device', false],
])('a write to %s makes a week in mid-June read again: %s', (key, readsAgain) => {
	expect(canChangeDays(key, '2026-06-10', '2026-06-16')).toBe(readsAgain);
});
