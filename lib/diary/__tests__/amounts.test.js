import { amountKey } from '../amounts';

const DOSES = [
	['50 mcg', '50µg', '50 ug', '50 Micrograms', '0.05 mg'],
	['0.5 mg', '0,5 mg', '.5mg', '0.50 MG.', '0,500 mg'],
	['1 g', '1000mg', '1,000 mg'],
	['4 units', '4u', '4 IU'],
	['2 tablets', '2 tabs'],
	['2 x 5 mg', '2x5mg'],
	['1 mg'],
	['5 mg'],
	['5 ml'],
	['50'],
	['25 mg'],
	['2.5 mg'],
	['2 5mg'],
	['1 1/2'],
	['11/2'],
];

test('each dose has one key however it is typed, and no two doses share one', () => {
	const keys = DOSES.map((spellings) => [...new Set(spellings.map(amountKey))]);
	expect(keys.filter((own) => own.length > 1)).toEqual([]);
	expect(new Set(keys.flat()).size).toBe(DOSES.length);
});
