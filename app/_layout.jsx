import '../global.css';
import { Stack } from 'expo-router';
import { AppFrame } from '@/components/shell/AppFrame';
import { Launch } from '@/components/shell/Launch';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export const unstable_settings = { anchor: '(tabs)' };

// A transparent modal leaves the screen beneath it laid out, so a list keeps its place.
const SHEET = { presentation: 'transparentModal', animation: 'slide_from_bottom' };

export default function RootLayout() {
	return (
		<AppFrame>
			<Launch>
				<Stack screenOptions={{ headerShown: false }}>
					<Stack.Screen name="(tabs)" />
					<Stack.Screen name="entry" options={SHEET} />
					<Stack.Screen name="steps" options={SHEET} />
					<Stack.Screen name="delete-all" options={SHEET} />
				</Stack>
			</Launch>
		</AppFrame>
	);
}
