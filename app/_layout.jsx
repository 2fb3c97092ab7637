import '../global.css';
import { Stack } from 'expo-router';
import { AppFrame } from '@/components/shell/AppFrame';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { Launch } from '@/components/shell/Launch';
import { useReducedMotion } from '@/hooks/useReducedMotion';

export { CrashNotice as ErrorBoundary } from '@/components/shell/CrashNotice';

export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
	// A transparent modal leaves the screen beneath it laid out, so a list keeps its place.
	const sheet = {
		presentation: 'transparentModal',
		animation: useReducedMotion() ? 'none' : 'slide_from_bottom',
	};
	return (
		<AppFrame>
			<Launch>
				<Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={CrashScreen}>
					<Stack.Screen name="(tabs)" />
					<Stack.Screen name="entry" options={sheet} />
					<Stack.Screen name="steps" options={sheet} />
					<Stack.Screen name="rename" options={sheet} />
					<Stack.Screen name="delete-all" options={sheet} />
				</Stack>
			</Launch>
		</AppFrame>
	);
}
