import { usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notices } from '@/components/frame/Notices';
import { HiddenWhenCovered } from '@/components/frame/Screen';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { useAppState } from '@/hooks/useAppState';
import { TAB_BAR_HEIGHT, TabBar, TABS } from './TabBar';

// 'history' keeps each tab once, so a return to one would overwrite the browser's last address.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'history';

// The tab is called Today, so it must not reopen on whichever day was last looked at.
const showToday = ({ navigation }) => ({
	tabPress: () => navigation.setParams({ day: undefined }),
});

// Toasts are under the thumb, but never over the tab bar or Today's dock.
function NoticesAboveControls() {
	const dockHeight = useAppState('dockHeight');
	const tabBarHeight = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
	const bottom = tabBarHeight + (usePathname() === '/' ? dockHeight : 0);
	return <Notices bottom={bottom} />;
}

export function DiaryTabs() {
	return (
		<HiddenWhenCovered>
			<Tabs
				backBehavior={BACK_BEHAVIOR}
				screenOptions={{ headerShown: false }}
				tabBar={(props) => <TabBar {...props} />}
			>
				{Object.keys(TABS).map((name) => (
					<Tabs.Screen
						key={name}
						name={name}
						listeners={name === 'index' ? showToday : undefined}
					/>
				))}
			</Tabs>
			<AfterFirstFrame>
				<NoticesAboveControls />
			</AfterFirstFrame>
		</HiddenWhenCovered>
	);
}
