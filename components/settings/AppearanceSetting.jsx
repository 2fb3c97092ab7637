import { changeSettings } from '@/actions/settings';
import { Card } from '@/components/ui/Card';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/data/useSettings';

const LABELS = { dark: 'Dark', light: 'Light', system: 'Follow the phone' };

export function AppearanceSetting() {
	const chosen = useSettings().data.theme;
	return (
		<Card className="gap-2 px-4 py-3">
			<Text>Appearance</Text>
			<ChipWrap label="Appearance">
				{Object.entries(LABELS).map(([theme, label]) => (
					<Chip
						key={theme}
						label={label}
						selected={theme === chosen}
						className={theme === chosen ? 'grow' : 'grow bg-page'}
						onPress={() => changeSettings({ theme })}
					/>
				))}
			</ChipWrap>
		</Card>
	);
}
