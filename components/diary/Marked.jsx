import { createContext, use } from 'react';
import { Platform, Text } from 'react-native';
import { clocksIn, excerptAround, markMatches } from '@/lib/diary/search';
import { withoutOverrides } from '@/lib/direction';

const ROLE = Platform.OS === 'web' ? 'mark' : undefined;

/** The search that the rows inside it were found by. */
export const SearchWords = createContext('');

/**
 * Text with the search's words marked, or only its times if `isClock`. `isLong` text starts near its
 * first match.
 */
export function Marked({ children, isLong, isClock }) {
	const search = use(SearchWords);
	const query = isClock ? clocksIn(search) : search;
	const text = withoutOverrides(children);
	if (query === '') return text;
	return markMatches(isLong ? excerptAround(text, query) : text, query).map((run, index) =>
		run.isMatch ? (
			<Text key={index} role={ROLE} className="bg-accent-fill text-on-fill">
				{run.text}
			</Text>
		) : (
			run.text
		),
	);
}
