import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useState } from 'react';
import { Modal, Platform, View } from 'react-native';
import { DAY } from '@/constants/time';
import { classNames } from '@/lib/classNames';
import { atClock, clockOf, clockShift, dayOf } from '@/lib/days';
import { formatClock, formatDayAs } from '@/lib/format';
import { Button } from './Button';
import { ColorScheme } from './ColorScheme';
import { Tappable } from './Tappable';
import { raiseShield, TapShield } from './TapShield';
import { TABULAR, Text } from './Text';

// The pickers deal in instants, so a time needs a day to ride on: one with no clock change, and a
// recent one, because Hermes applies today's rules to the past and the pickers do not.
function plainDay() {
	const now = Date.now();
	return dayOf(clockShift(now - 2 * DAY, now + 2 * DAY) === 0 ? now : now - 5 * DAY);
}

const MODES = {
	date: {
		toDate: (day) => (day ? new Date(atClock(day, '12:00')) : new Date()),
		fromDate: dayOf,
		show: (day) => formatDayAs(day, 'EEE d MMM yyyy'),
		iosDisplay: 'inline',
	},
	time: {
		toDate: (clock) => new Date(atClock(plainDay(), clock ?? '08:00')),
		fromDate: clockOf,
		show: formatClock,
		iosDisplay: 'spinner',
	},
};

/**
 * Picks a local day (`mode="date"`) or a clock time (`mode="time"`). `value` may be null. With a
 * `shortText` it is drawn as that link instead of a field. `onOpen` says that it was touched.
 */
export function DateTimeInput({ mode, label, value, uses24Hours, shortText, onOpen, onChange }) {
	const { toDate, fromDate, show, iosDisplay } = MODES[mode];
	const [spinning, setSpinning] = useState(null);
	const text = value ? show(value, uses24Hours) : 'Choose';

	function open() {
		onOpen?.();
		if (Platform.OS === 'ios') return setSpinning(toDate(value));
		DateTimePickerAndroid.open({
			mode,
			value: toDate(value),
			is24Hour: uses24Hours,
			onValueChange(_event, date) {
				raiseShield();
				onChange(fromDate(date));
			},
			onDismiss: raiseShield,
		});
	}

	function confirm() {
		setSpinning(null);
		onChange(fromDate(spinning));
	}

	return (
		<>
			<Tappable
				aria-label={label}
				aria-valuetext={text}
				className={classNames(
					'justify-center',
					!shortText && 'grow rounded-card border border-line bg-card px-3 py-2',
				)}
				onPress={open}
			>
				<Text style={TABULAR} className={shortText && 'font-strong text-sm text-accent'}>
					{shortText ?? text}
				</Text>
			</Tappable>
			{spinning && (
				<Modal transparent onRequestClose={() => setSpinning(null)}>
					<View className="flex-1 justify-end bg-black/60">
						<View className="rounded-t-card bg-card p-2 pb-10">
							<DateTimePicker
								mode={mode}
								display={iosDisplay}
								themeVariant={use(ColorScheme)}
								value={spinning}
								style={{ alignSelf: 'center' }}
								onValueChange={(_event, date) => setSpinning(date)}
							/>
							<View className="flex-row gap-2 px-3">
								<Button
									label="Cancel"
									variant="plain"
									className="flex-1"
									onPress={() => setSpinning(null)}
								/>
								<Button label="Done" className="flex-1" onPress={confirm} />
							</View>
						</View>
						<TapShield />
					</View>
				</Modal>
			)}
		</>
	);
}
