import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { changeSettings } from '@/actions/settings';
import { allowSteps, CAN_IMPORT_STEPS } from '@/actions/stepSync';
import { Notices } from '@/components/frame/Notices';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SheetFooter } from '@/components/ui/Sheet';
import { Heading, Text } from '@/components/ui/Text';
import { STEPS } from '@/constants/categories';
import { MEDICAL_DISCLAIMER, PRIVACY_SUMMARY } from '@/constants/privacy';

const POINTS = [
	{ icon: 'lock-closed-outline', tint: 'accent', title: 'Private', text: PRIVACY_SUMMARY },
	{
		icon: 'medkit-outline',
		tint: 'medication',
		title: 'Not medical advice',
		text: MEDICAL_DISCLAIMER,
	},
	{
		icon: STEPS.icon,
		tint: 'steps',
		title: 'Steps, if you like',
		text: CAN_IMPORT_STEPS
			? "The app can read your daily step count from your phone's health store, and nothing else. You can change this in Settings."
			: 'Step import needs the phone app, so skip it here. You can type your steps in instead.',
	},
];

export function Onboarding() {
	const { top, bottom } = useSafeAreaInsets();
	return (
		<View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
			<View className="flex-1">
				<ScrollView tabIndex={0} contentContainerClassName="grow justify-center gap-6 p-5">
					<View className="gap-1">
						<Heading level={1} variant="figure">
							Symptom Trigger Log
						</Heading>
						<Text className="text-muted">
							Log how you feel in a tap or two, and look for what sets it off.
						</Text>
					</View>
					{POINTS.map(({ icon, tint, title, text }) => (
						<View key={title} className="gap-1">
							<View className="flex-row items-center gap-2">
								<Icon name={icon} tint={tint} />
								<Heading variant="strong" className="shrink">
									{title}
								</Heading>
							</View>
							<Text variant="secondary">{text}</Text>
						</View>
					))}
				</ScrollView>
				<Notices bottom={0} />
			</View>
			<SheetFooter>
				{CAN_IMPORT_STEPS && (
					<Button label="Allow steps" onPress={() => allowSteps({ onboarded: true })} />
				)}
				<Button
					label="Skip"
					variant={CAN_IMPORT_STEPS ? 'secondary' : 'primary'}
					onPress={() => changeSettings({ onboarded: true })}
				/>
			</SheetFooter>
		</View>
	);
}
