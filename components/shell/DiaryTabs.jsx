import { useIsFocused, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notices } from '@/components/frame/Notices';
import { HiddenWhenCovered } from '@/components/frame/Screen';
import { useColors } from '@/components/ui/ColorScheme';
import { Icon } from '@/components/ui/Icon';
import { FONTS } from '@/constants/fonts';
import { useAppState } from '@/hooks/useAppState';

const BAR_HEIGHT = 54;

const tab = (title, icon) => ({
	title,
	tabBarAccessibilityLabel: title,
	tabBarIcon: ({ focused }) => <Icon name={icon} tint={focused ? 'accent' : 'muted'} size={24} />,
});

// The tab is called Today, so it must not reopen on whichever day was last looked at.
const showToday = ({ navigation }) => ({
	tabPress: () => navigation.setParams({ day: undefined }),
});

// Toasts are under the thumb, but never over the tab bar or Today's dock.
function NoticesAbove({ tabBarHeight }) {
	const dockHeight = useAppState('dockHeight');
	const bottom = tabBarHeight + (usePathname() === '/' ? dockHeight : 0);
	return <Notices bottom={bottom} isCovered={!useIsFocused()} />;
}

export function DiaryTabs() {
	const height = BAR_HEIGHT + useSafeAreaInsets().bottom;
	const { muted } = useColors();
	return (
		<HiddenWhenCovered>
			<Tabs
				backBehavior="history"
				screenOptions={{
					headerShown: false,
					tabBarInactiveTintColor: muted,
					tabBarLabelPosition: 'below-icon',
					tabBarAllowFontScaling: false,
					tabBarLabelStyle: {
						fontFamily: FONTS.strong,
						fontWeight: 'normal',
						fontSize: 11,
						lineHeight: 14,
					},
					tabBarStyle: { height },
				}}
			>
				<Tabs.Screen name="index" options={tab('Today', 'today-outline')} listeners={showToday} />
				<Tabs.Screen name="timeline" options={tab('Timeline', 'list-outline')} />
				<Tabs.Screen name="insights" options={tab('Insights', 'analytics-outline')} />
				<Tabs.Screen name="settings" options={tab('Settings', 'settings-outline')} />
			</Tabs>
			<NoticesAbove tabBarHeight={height} />
		</HiddenWhenCovered>
	);
}
