import * as AlertDialog from '@rn-primitives/alert-dialog';
import { Fragment } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Button } from './Button';
import { Text } from './Text';
import { useDialogFocus } from './useDialogFocus';

const MARGIN = 10;
// On iOS a modal screen is drawn above the app's root, where the portal lives.
const AboveModals = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Asks before an action. Render it only while the question is open. */
export function ConfirmDialog({
	title,
	message,
	confirmLabel,
	cancelLabel = 'Cancel',
	variant = 'destructive',
	onConfirm,
	onCancel,
}) {
	const { top, bottom } = useSafeAreaInsets();
	const focusHandlers = useDialogFocus();
	return (
		<AlertDialog.Root open onOpenChange={onCancel} className="absolute">
			<AlertDialog.Portal>
				<AboveModals>
					<View
						className="absolute inset-0 justify-end bg-black/70 px-3 web:fixed"
						style={{ paddingTop: top + MARGIN, paddingBottom: bottom + MARGIN }}
					>
						<AlertDialog.Content {...focusHandlers} asChild>
							<View className="max-h-full w-full max-w-[448px] gap-2 self-center rounded-card border border-line bg-page p-5 web:outline-none">
								<ScrollView tabIndex={0} className="grow-0" contentContainerClassName="gap-2 pb-3">
									<AlertDialog.Title asChild>
										<Text variant="title">{title}</Text>
									</AlertDialog.Title>
									<AlertDialog.Description asChild>
										<Text className="text-muted">{message}</Text>
									</AlertDialog.Description>
								</ScrollView>
								<Button label={confirmLabel} variant={variant} onPress={onConfirm} />
								<Button label={cancelLabel} variant="secondary" onPress={onCancel} />
							</View>
						</AlertDialog.Content>
					</View>
				</AboveModals>
			</AlertDialog.Portal>
		</AlertDialog.Root>
	);
}
