import * as AlertDialog from '@rn-primitives/alert-dialog';
import { Fragment } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useCoversPage } from './BehindDialogs';
import { Button } from './Button';
import { TapShield } from './TapShield';
import { Heading, Text } from './Text';
import { useDialogFocus } from './useDialogFocus';

const MARGIN = 10;
// On iOS a modal screen is drawn above the app's root, where the portal lives.
const AboveModals = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

export function ModalQuestion({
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
	useCoversPage();
	return (
		<AlertDialog.Root open onOpenChange={onCancel} className="absolute">
			<AlertDialog.Portal>
				<AboveModals>
					<View
						className="absolute inset-0 justify-end bg-black/70 px-3 web:fixed"
						style={{ paddingTop: top + MARGIN, paddingBottom: bottom + MARGIN }}
					>
						<AlertDialog.Content {...focusHandlers} asChild>
							<View
								aria-modal
								className="max-h-full w-full max-w-[448px] self-center overflow-hidden rounded-card border border-line bg-page web:outline-none"
							>
								<ScrollView
									tabIndex={0}
									className="grow-0"
									contentContainerClassName="gap-2 px-5 pt-5"
								>
									<AlertDialog.Title asChild>
										<Heading level={1}>{title}</Heading>
									</AlertDialog.Title>
									<AlertDialog.Description asChild>
										<Text className="text-muted">{message}</Text>
									</AlertDialog.Description>
								</ScrollView>
								<View className="gap-2 p-5">
									<Button label={confirmLabel} variant={variant} onPress={onConfirm} />
									<Button label={cancelLabel} variant="secondary" onPress={onCancel} />
								</View>
							</View>
						</AlertDialog.Content>
						<TapShield />
					</View>
				</AboveModals>
			</AlertDialog.Portal>
		</AlertDialog.Root>
	);
}
