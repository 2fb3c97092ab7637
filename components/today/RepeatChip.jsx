import { View } from 'react-native';
import { CategoryIcon } from '@/components/diary/CategoryIcon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useUses24Hours } from '@/hooks/useClock';
import { classNames } from '@/lib/classNames';
import { amountText, withAmount } from '@/lib/diary/describe';
import { repeatOf } from '@/lib/diary/names';
import { isSymptom } from '@/lib/diary/symptoms';
import { formatTime } from '@/lib/format';
import { isMedicine } from '@/lib/logAgain/doses';
import { listOf } from '@/lib/words';

const EDIT_ACTION = [{ name: 'longpress', label: 'Edit before saving' }];

function doseStatus(medicines, doses, uses24Hours) {
	if (doses.length === 0) return 'Not yet today';
	const latest = doses
		.map((dose) => dose.occurredAt)
		.sort()
		.at(-1);
	const which =
		doses.length < medicines.length ? `${listOf(doses.map(({ name }) => name))} taken` : 'Taken';
	return `${which} ${formatTime(latest, uses24Hours)}`;
}

/** One usual entry or set. `doses` are the recent doses of its medicines, or null on another day. */
export function RepeatChip({ sources, doses, isOpen, onTouch, onTap, onEdit }) {
	const uses24Hours = useUses24Hours();
	const entries = sources.map((source) => repeatOf(source, 0));
	const [first] = entries;
	const medicines = entries.filter(isMedicine);
	const status = doses && medicines.length > 0 ? doseStatus(medicines, doses, uses24Hours) : null;
	const isSet = entries.length > 1;
	const title =
		isSet || status
			? entries.map((entry) => (isMedicine(entry) ? withAmount(entry) : entry.name)).join(', ')
			: first.name;
	const detail = status ?? (isSet ? '' : amountText(first));

	function onKeyDown(event) {
		if (event.key !== 'Enter' || !event.shiftKey) return;
		event.preventDefault();
		event.stopPropagation();
		onEdit();
	}

	// The status line has a fixed least width, so logging a dose never resizes or moves a chip.
	return (
		<Tappable
			aria-label={`Log again: ${listOf(entries.map(withAmount))}${status ? `. ${status}` : ''}`}
			aria-expanded={isSymptom(first) && doses ? isOpen : undefined}
			aria-keyshortcuts="Shift+Enter"
			accessibilityActions={EDIT_ACTION}
			onAccessibilityAction={onEdit}
			onKeyDownCapture={onKeyDown}
			onPressIn={onTouch}
			onPress={onTap}
			onLongPress={onEdit}
			className={classNames(
				'max-w-full grow flex-row items-center gap-1.5 rounded-[22px] border bg-card py-0.5 pl-2.5 pr-3 web:select-none',
				isOpen ? 'border-accent' : 'border-card',
				isSet && status && 'w-full',
			)}
		>
			<CategoryIcon category={first.category} size={18} />
			<View className={classNames('shrink', status && 'min-w-[5.75rem]')}>
				<Text variant="strong" className="text-sm leading-[1.125rem]">
					{title}
				</Text>
				{detail !== '' && (
					<Text
						variant="caption"
						numberOfLines={1}
						className={status && doses.length > 0 && 'text-caution'}
					>
						{detail}
					</Text>
				)}
			</View>
		</Tappable>
	);
}
