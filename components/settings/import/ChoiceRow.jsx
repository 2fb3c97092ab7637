import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { classNames } from '@/lib/classNames';
import { isolated } from '@/lib/direction';

/**
 * A row that shows one choice and opens to offer the others. `groups` has the labels by value under
 * each group's title. The value `off` is the one that leaves the thing out.
 */
export function ChoiceRow({ title, detail, value, off, groups, onChange }) {
	const [isOpen, setIsOpen] = useState(false);
	const label = Object.values(groups).find((labels) => value in labels)[value];

	function choose(next) {
		setIsOpen(false);
		if (next !== value) onChange(next);
	}

	return (
		<>
			<Tappable
				aria-label={`${isolated(title)}: ${label}`}
				aria-expanded={isOpen}
				className="flex-row gap-1.5 px-4 py-2"
				onPress={() => setIsOpen(!isOpen)}
			>
				<View className="flex-1">
					<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
						<Text className="max-w-full">{title}</Text>
						<Text
							className={classNames(
								'max-w-full text-sm',
								value === off ? 'text-muted' : 'text-accent',
							)}
						>
							{label}
						</Text>
					</View>
					<Text variant="secondary">{detail}</Text>
				</View>
				<View className="pt-1">
					<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tint="muted" size={16} />
				</View>
			</Tappable>
			{isOpen && (
				<View className="gap-3 px-4 pb-4 pt-1">
					{Object.entries(groups).map(([group, labels]) => (
						<View key={group} className="gap-1.5">
							{group !== '' && <Text variant="caption">{group}</Text>}
							<ChipWrap label={group || title}>
								{Object.entries(labels).map(([option, text]) => (
									<Chip
										key={option}
										label={text}
										selected={option === value}
										className={option !== value && 'bg-page'}
										onPress={() => choose(option)}
									/>
								))}
							</ChipWrap>
						</View>
					))}
				</View>
			)}
		</>
	);
}
