import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useColors } from '@/components/ui/ColorScheme';

const SLOT = 10;
const WIDTH = 31 * SLOT;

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
	const marked = (mark, inset = 0) =>
		path(
			(day) => day.mark === mark,
			(x) => square(x, inset),
		);
	const layers = [
		{ d: marked('fine'), fill: colors.muted, fillOpacity: 0.3 },
		{ d: marked('unrated', 1), fill: 'none', stroke: colors.moderate, strokeWidth: 2 },
		...['mild', 'moderate', 'severe'].map((mark) => ({ d: marked(mark), fill: colors[mark] })),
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
