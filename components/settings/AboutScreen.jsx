import Constants from 'expo-constants';
import { ScrollView, View } from 'react-native';
import { Heading, Text } from '@/components/ui/Text';
import { MEDICAL_DISCLAIMER, PRIVACY_NOTE } from '@/constants/privacy';
import { SettingsPage } from './SettingsPage';

export function AboutScreen() {
	const { name, version } = Constants.expoConfig;
	const sections = [
		{ title: name, text: `Version ${version}` },
		{ title: 'Not medical advice', text: MEDICAL_DISCLAIMER },
		...PRIVACY_NOTE,
	];
	return (
		<SettingsPage title="About">
			<ScrollView tabIndex={0} contentContainerClassName="gap-5 px-5 pb-8 pt-1">
				{sections.map(({ title, text }) => (
					<View key={title} className="gap-1">
						<Heading variant="strong">{title}</Heading>
						<Text variant="secondary">{text}</Text>
					</View>
				))}
			</ScrollView>
		</SettingsPage>
	);
}
