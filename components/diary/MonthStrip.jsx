import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useColors } from '@/components/ui/ColorScheme';
import { MARK_LOOKS } from './dayMarks';

const SLOT = 10;
const WIDTH = 31 * SLOT;
const OUTLINES = { fine: 0.6, unrated: 2.4 };

const square = (x, inset) => `M${x + inset} ${inset}H${x + 8 - inset}V${8 - inset}H${x + inset}z`;
const dot = (x) => `M${x + 2} 12a2 2 0 1 0 4 0a2 2 0 1 0 -4 0z`;
const triangle = (x) => `M${x + 1} 20h6l-3 -5z`;

/** A month's logged `days` in one line, with a dot under as-needed medicine. */
export function MonthStrip({ days }) {
	const colors = useColors();
	const height = days.some(({ startsPeriod }) => startsPeriod) ? 20 : 14;
	const path = (isDrawn, shape) =>
		days
			.filter(isDrawn)
			.map(({ day }) => shape((Number(day.slice(8)) - 1) * SLOT))
			.join('');
	const layers = [
		...Object.entries(MARK_LOOKS).map(([mark, { color }]) => {
			const strokeWidth = OUTLINES[mark] ?? 0;
			const d = path(
				(day) => day.mark === mark,
				(x) => square(x, strokeWidth / 2),
			);
			return { d, strokeWidth, stroke: colors[color], fill: strokeWidth ? 'none' : colors[color] };
		}),
		{ d: path((day) => day.hasMedicine, dot), fill: colors.medication },
		{ d: path((day) => day.startsPeriod, triangle), fill: colors.ink },
	];
	return (
		<View aria-hidden style={{ aspectRatio: WIDTH / height }}>
			<Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`} pointerEvents="none">
				{layers.map((layer, index) => layer.d !== '' && <Path key={index} {...layer} />)}
			</Svg>
		</View>
	);
}
