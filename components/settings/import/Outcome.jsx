import { router } from 'expo-router';
import { View } from 'react-native';
import { chooseCsv, undoImport } from '@/actions/csvImport';
import { useAnnouncement } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { EmptyScreen } from '@/components/ui/EmptyState';
import { FormScroll } from '@/components/ui/FormScroll';
import { Icon } from '@/components/ui/Icon';
import { SheetFooter } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { isolated } from '@/lib/direction';
import { formatCount } from '@/lib/words';
import { LeftOutRows, Summary } from './Summary';

// Settings opens on its own page next time, and offers the Undo there.
function leaveFor(tab) {
	router.dismissTo('/settings');
	router.navigate(tab);
}

export function Imported({ file, additions }) {
	const text = `${formatCount(file.addedCount())} added`;
	useAnnouncement(text);
	return (
		<>
			<FormScroll>
				<Summary
					additions={additions}
					title={
						<View className="flex-row items-center gap-2">
							<Icon name="checkmark-circle" tint="good" size={26} />
							<Text role="alert" variant="figure" className="flex-1">
								{text}
							</Text>
						</View>
					}
				/>
				<LeftOutRows rows={additions.leftOut} />
				{file.addedCount() > 0 && (
					<View className="gap-1.5">
						<Button
							label="Undo import"
							icon="arrow-undo-outline"
							variant="secondary"
							aria-label="Undo import"
							onPress={undoImport}
						/>
						<Text variant="secondary" className="text-center">
							Also in Settings, until you close the app.
						</Text>
					</View>
				)}
			</FormScroll>
			<SheetFooter>
				<View className="flex-row flex-wrap gap-2">
					<Button
						label="See Timeline"
						variant="secondary"
						className="grow"
						onPress={() => leaveFor('/timeline')}
					/>
					<Button label="See Insights" className="grow" onPress={() => leaveFor('/insights')} />
				</View>
			</SheetFooter>
		</>
	);
}

export function Undone({ file, removedCount }) {
	const changedCount = file.addedCount() - removedCount;
	const text = [
		`${formatCount(removedCount)} removed that came from ${isolated(file.name)}.`,
		changedCount > 0 &&
			`${formatCount(changedCount)} that you had changed or deleted since stayed that way.`,
	]
		.filter(Boolean)
		.join(' ');
	useAnnouncement(text);
	return (
		<>
			<EmptyScreen icon="arrow-undo-outline" title="Import undone">
				<Text role="alert" variant="secondary" className="max-w-full text-center">
					{text}
				</Text>
			</EmptyScreen>
			<SheetFooter>
				<Button label="Choose a file" variant="secondary" onPress={chooseCsv} />
			</SheetFooter>
		</>
	);
}
