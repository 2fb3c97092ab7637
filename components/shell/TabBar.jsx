import { Platform, Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { onSpaceBar } from '@/components/ui/onSpaceBar';
import { Text } from '@/components/ui/Text';
import { classNames } from '@/lib/classNames';

export const TAB_BAR_HEIGHT = 54;

export const TABS = {
	index: { title: 'Today', icon: 'today-outline' },
	timeline: { title: 'Timeline', icon: 'list-outline' },
	insights: { title: 'Insights', icon: 'analytics-outline' },
	settings: { title: 'Settings', icon: 'settings-outline' },
};

// React Native gives a tab no trait on iOS, so VoiceOver would not say that it can be pressed.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function Tab({ route, isShown, navigation }) {
	const { title, icon } = TABS[route.name];

	function show() {
		navigation.emit({ type: 'tabPress', target: route.key });
		if (!isShown) navigation.navigate(route.name);
	}

	return (
		<Pressable
			role={TAB_ROLE}
			aria-label={title}
			aria-selected={isShown}
			accessibilityShowsLargeContentViewer
			accessibilityLargeContentTitle={title}
			className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
			onPress={show}
			onKeyDown={onSpaceBar(show)}
		>
			<Icon name={icon} tint={isShown ? 'accent' : 'muted'} size={24} />
			<Text
				variant="label"
				allowFontScaling={false}
				className={classNames('text-[11px] leading-[14px]', isShown && 'text-accent')}
			>
				{title}
			</Text>
		</Pressable>
	);
}

/** In the place of the router's own bar, whose animations and links slow each launch and sheet. */
export function TabBar({ state, navigation, insets: { bottom } }) {
	return (
		<View
			role="tablist"
			className="flex-row border-t border-line bg-page"
			style={{ height: TAB_BAR_HEIGHT + bottom, paddingBottom: bottom }}
		>
			{state.routes.map((route, index) => (
				<Tab
					key={route.key}
					route={route}
					isShown={index === state.index}
					navigation={navigation}
				/>
			))}
		</View>
	);
}
