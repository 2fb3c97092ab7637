import { View } from 'react-native';
import { classNames } from '@/lib/classNames';
import { IconButton } from './Button';
import { Input } from './Field';
import { Icon } from './Icon';

export function SearchInput({ label, value, className, onChange }) {
	return (
		<View className={classNames('justify-center', className)}>
			<Input
				label={label}
				placeholder={label}
				inputMode="search"
				autoCorrect={false}
				autoCapitalize="none"
				value={value}
				className="px-10"
				onChangeText={onChange}
			/>
			<View className="pointer-events-none absolute left-3">
				<Icon name="search-outline" tint="muted" size={18} />
			</View>
			{value !== '' && (
				<IconButton
					label="Clear search"
					icon="close-circle-outline"
					tint="muted"
					className="absolute right-0"
					onPress={() => onChange('')}
				/>
			)}
		</View>
	);
}
