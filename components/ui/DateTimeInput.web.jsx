import { useState } from 'react';
import { EARLIEST_DAY, LATEST_DAY } from '@/constants/time';
import { classNames } from '@/lib/classNames';
import { isDay } from '@/lib/days';
import { TABULAR, Text } from './Text';

const DATE_BOUNDS = { min: EARLIEST_DAY, max: LATEST_DAY };

/** The browser's own date or time input. DateTimeInput.jsx states the contract. */
export function DateTimeInput({ mode, label, value, shortText, onOpen, onChange }) {
	// While its parts are typed one by one, an input passes through values such as the year 0002.
	const [unfinished, setUnfinished] = useState(null);

	function change({ target }) {
		const isFinished = mode === 'date' ? isDay(target.value) : target.value !== '';
		setUnfinished(isFinished ? null : target.value);
		if (isFinished) onChange(target.value);
		onOpen?.();
	}

	// The input lies unseen over its short text, so a tap opens its picker and it keeps the focus.
	return (
		<div
			className={classNames(
				'relative flex min-h-11 min-w-11 max-w-full items-center',
				!shortText && 'grow',
			)}
		>
			{shortText && (
				<Text aria-hidden variant="label" style={TABULAR} className="text-accent">
					{shortText}
				</Text>
			)}
			<input
				type={mode}
				aria-label={label}
				{...(mode === 'date' && DATE_BOUNDS)}
				value={unfinished ?? value ?? ''}
				onChange={change}
				onBlur={() => setUnfinished(null)}
				onClick={onOpen}
				onKeyUp={onOpen}
				className={
					shortText
						? 'absolute inset-0 h-full w-full cursor-pointer text-[1rem] opacity-0'
						: 'min-h-11 min-w-0 max-w-full grow rounded-card border border-line bg-card px-1.5 py-2 font-regular text-[min(1rem,9vw)] tabular-nums text-ink min-[360px]:px-3'
				}
			/>
		</div>
	);
}
