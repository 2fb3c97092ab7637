import { useState } from 'react';
import { openDay } from '@/actions/navigation';
import { MonthCalendar } from '@/components/diary/MonthCalendar';
import { Card } from '@/components/ui/Card';
import { useToday } from '@/hooks/useClock';
import { monthOf } from '@/lib/report/ranges';

/** On the narrowest phones it reaches into the page's margins, to keep each day a thumb wide. */
export function CalendarSection(props) {
	const today = useToday();
	return (
		<Card className="w-full min-w-[308px] self-center pb-3 pt-1">
			<MonthCalendar {...props} onPick={(day) => openDay(day === today ? undefined : day)} />
		</Card>
	);
}

/** A calendar that follows the clock until another month is asked for. */
export function LatestCalendar({ keys }) {
	const today = useToday();
	const [month, setMonth] = useState(null);
	return <CalendarSection month={month ?? monthOf(today)} onMonth={setMonth} keys={keys} />;
}
