import { followPrescription } from '@/testing/prescriptions';
import { setZone } from '@/testing/zone';

const PEOPLE = 24;

test("over generated routines, one tap saves its slot's current dose or asks", () => {
	const looks = Array.from({ length: PEOPLE }, (_, seed) => [
		...followPrescription(seed, setZone),
	]).flat();
	expect(looks.filter(({ saved, prescribed }) => saved !== prescribed)).toEqual([]);

	// Always asking would pass that too.
	const plain = looks.filter(({ isPlain }) => isPlain);
	expect(plain.length).toBeGreaterThan(200);
	expect(plain.filter(({ saved }) => saved).length / plain.length).toBeGreaterThan(0.97);
});
