import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';

/** A setting's switch, the truth about its `state`, and a `wayOut` when the system is in the way. */
export function SwitchCard({ state: { text, wayOut }, onWayOut, children, ...toggle }) {
	return (
		<Card className="gap-1 px-4 pb-3 pt-1">
			<Toggle {...toggle} />
			<Text variant="secondary" aria-live="polite">
				{text}
			</Text>
			{children}
			{wayOut && (
				<Button
					label={wayOut}
					icon="open-outline"
					variant="plain"
					className="-mb-2 self-start px-0"
					onPress={onWayOut}
				/>
			)}
		</Card>
	);
}
