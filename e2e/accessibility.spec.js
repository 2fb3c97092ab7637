import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './surroundings.js';
import { testEveryScreen } from './tours.js';

testEveryScreen('axe finds nothing', async (page, name) => {
	// The app has no frames, so axe needs no second page to gather its results in.
	const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
	const found = violations.flatMap(({ id, nodes }) =>
		nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
	);
	expect.soft(found, name).toEqual([]);
});
