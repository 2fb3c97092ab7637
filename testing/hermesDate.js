import { HOUR, MINUTE } from '../constants/time.js';

const FIELDS = ['FullYear', 'Month', 'Date', 'Day', 'Hours', 'Minutes'];
const WITHOUT_OFFSET = /T[\d:.]+$/;

/**
 * A `Date` class that errs as Hermes' does when started at `now` in the current zone: every instant
 * has the standard offset of `now`, and summer time is always a whole hour.
 */
export function hermesDate(now) {
	const RealDate = Date;
	const realOffset = (time) => -new RealDate(time).getTimezoneOffset() * MINUTE;
	// Summer time is an offset that was lower some months before and is lower again some months after.
	const isLowerAt = (time, months) => realOffset(time + months * 730 * HOUR) < realOffset(time);
	const isSummer = (time) =>
		[-1, 1].every((side) => [2, 4, 6, 8].some((months) => isLowerAt(time, side * months)));
	const standard = realOffset(now) - isSummer(now) * HOUR;
	const offset = (time) => standard + isSummer(time) * HOUR;
	const fromWall = (wall) => wall - offset(wall - standard - HOUR);

	class HermesDate extends RealDate {
		constructor(...values) {
			if (values.length > 1) super(fromWall(RealDate.UTC(...values)));
			else if (WITHOUT_OFFSET.test(values[0])) super(fromWall(RealDate.parse(`${values[0]}Z`)));
			else super(...values);
		}

		getTimezoneOffset() {
			return -offset(+this) / MINUTE;
		}
	}
	for (const field of FIELDS) {
		HermesDate.prototype[`get${field}`] = function () {
			return new RealDate(+this + offset(+this))[`getUTC${field}`]();
		};
	}
	return HermesDate;
}
