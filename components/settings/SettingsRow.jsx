import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

export function SettingsRow({ label, icon, isDanger, opensPage, ...props }) {
	return (
		<Tappable
			aria-label={label}
			className="min-h-12 flex-row items-center gap-3 px-4 py-2"
			{...props}
		>
			<Icon name={icon} tint={isDanger ? 'danger' : 'accent'} />
			<Text className={isDanger ? 'flex-1 text-danger' : 'flex-1'}>{label}</Text>
			{opensPage && <Icon name="chevron-forward" tint="muted" size={16} />}
		</Tappable>
	);
}
