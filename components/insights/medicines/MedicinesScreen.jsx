import { useState } from 'react';
import { FirstFew } from '@/components/ui/FirstFew';
import { Text } from '@/components/ui/Text';
import { EARLIEST_DAY } from '@/constants/time';
import { unique } from '@/lib/collections';
import { medicinesIn, mostTellingFirst } from '@/lib/report/medicines';
import { wholeDiary } from '@/lib/report/ranges';
import { InsightsPage } from '../InsightsPage';
import { ChosenDateCard } from './ChosenDateCard';
import { MedicineCard } from './MedicineCard';

const MEDICINES_AT_ONCE = 6;

function Medicines({ history, keys }) {
	const medicines = mostTellingFirst(
		medicinesIn(history, { ...wholeDiary(history.to), keys }),
		history.to,
	);
	const byKey = new Map(medicines.map((medicine) => [medicine.key, medicine]));
	// Correcting a medicine's kind would otherwise send its card elsewhere on the page.
	const [firstOrder] = useState([...byKey.keys()]);
	const order = unique([...firstOrder, ...byKey.keys()]).filter((key) => byKey.has(key));

	return (
		<>
			<FirstFew items={order} count={MEDICINES_AT_ONCE} moreLabel="More medicines">
				{(key) => (
					<MedicineCard key={key} medicine={byKey.get(key)} history={history} keys={keys} />
				)}
			</FirstFew>
			{order.length === 0 && <Text>Medicines that you log on Today appear here.</Text>}
			<ChosenDateCard history={history} keys={keys} />
		</>
	);
}

export function MedicinesScreen() {
	return (
		<InsightsPage title="Medicines" from={EARLIEST_DAY}>
			{(history, keys) => <Medicines history={history} keys={keys} />}
		</InsightsPage>
	);
}
