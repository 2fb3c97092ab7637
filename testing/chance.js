import { normal } from 'jstat';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Seeded random draws. */
export function chanceFrom(seed) {
	const generator = xoroshiro128plus(seed);
	// The first draws of neighbouring seeds are alike.
	generator.jump();
	const between = (low, high) => low + (high - low) * uniformFloat64(generator);
	return {
		between,
		happens: (probability) => between(0, 1) < probability,
		around: (centre, spread) => normal.inv(between(1e-9, 1), centre, spread),
	};
}
