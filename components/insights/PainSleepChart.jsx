import { useState } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Polyline, Rect, Svg, Text } from 'react-native-svg';
import { useColors } from '@/components/ui/ColorScheme';
import { FONTS } from '@/constants/fonts';
import { formatDayAs } from '@/lib/format';
import { chartLayout, chartSummary } from '@/lib/report/chart';

const HEIGHT = 190;
const SHORTEST_BAR = 3;
const WIDEST_BAR = 22;
const BAR_COLORS = { good: 'good', bad: 'danger' };
const LABEL = { fontFamily: FONTS.regular, fontSize: 11 };

function Axes({ points, layout: { plot, ticks, labelled, xOf } }) {
	const colors = useColors();
	return (
		<G fill={colors.muted}>
			{ticks.map(({ y, pain, hours }) => (
				<G key={pain}>
					<Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.line} />
					<Text {...LABEL} x={plot.left - 6} y={y + 4} textAnchor="end">
						{String(pain)}
					</Text>
					<Text {...LABEL} x={plot.right + 6} y={y + 4} fill={colors.sleep}>
						{`${hours} h`}
					</Text>
				</G>
			))}
			{labelled.map((index) => (
				<Text key={index} {...LABEL} x={xOf(index)} y={HEIGHT - 4} textAnchor="middle">
					{formatDayAs(points[index].day, 'd MMM')}
				</Text>
			))}
		</G>
	);
}

function PainBars({ points, layout: { plot, slot, xOf, painY } }) {
	const colors = useColors();
	const width = Math.min(WIDEST_BAR, slot * 0.7);
	return points.map(({ day, pain, verdict }, index) => {
		if (pain === null) return null;
		// A day with no pain keeps a stub, which tells it from a day that was not logged.
		const height = Math.max(SHORTEST_BAR, plot.bottom - painY(pain));
		return (
			<Rect
				key={day}
				x={xOf(index) - width / 2}
				y={plot.bottom - height}
				width={width}
				height={height}
				rx={Math.min(2, width / 4)}
				fill={colors[BAR_COLORS[verdict] ?? 'muted']}
			/>
		);
	});
}

function SleepLine({ points, layout: { slot, sleepRuns, xOf, hoursY } }) {
	const colors = useColors();
	const hasRoomForDots = slot > 6;
	return sleepRuns.map((run) => {
		const dots = run.map((index) => [xOf(index), hoursY(points[index].hours)]);
		const line = { points: dots.join(' '), fill: 'none', strokeLinejoin: 'round' };
		return (
			<G key={run[0]}>
				<Polyline {...line} stroke={colors.card} strokeWidth={4} />
				<Polyline {...line} stroke={colors.sleep} strokeWidth={hasRoomForDots ? 2 : 1.5} />
				{(hasRoomForDots || run.length === 1) &&
					dots.map(([x, y]) => (
						<Circle
							key={x}
							cx={x}
							cy={y}
							r={hasRoomForDots ? 3.5 : 2.5}
							fill={colors.sleep}
							stroke={colors.card}
						/>
					))}
			</G>
		);
	});
}

export function PainSleepChart({ points, index, onSelect }) {
	const colors = useColors();
	const [width, setWidth] = useState(0);
	const layout = chartLayout(points, width, HEIGHT);
	const { plot, slot, xOf, indexAt } = layout;
	return (
		<View
			accessible
			role="img"
			aria-label={chartSummary(points)}
			style={{ height: HEIGHT }}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			onStartShouldSetResponder={() => true}
			onResponderRelease={({ nativeEvent }) => onSelect(indexAt(nativeEvent.locationX))}
		>
			{width > 0 && (
				<Svg width={width} height={HEIGHT} pointerEvents="none">
					<Rect
						x={xOf(index) - slot / 2}
						y={plot.top}
						width={slot}
						height={plot.bottom - plot.top}
						fill={colors.ink}
						opacity={0.12}
					/>
					<Axes points={points} layout={layout} />
					<PainBars points={points} layout={layout} />
					<SleepLine points={points} layout={layout} />
				</Svg>
			)}
		</View>
	);
}
