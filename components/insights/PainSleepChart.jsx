import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Path, Polyline, Svg, Text } from 'react-native-svg';
import { Legend } from '@/components/diary/MarkLegend';
import { useColors } from '@/components/ui/ColorScheme';
import { Text as Caption } from '@/components/ui/Text';
import { FONTS } from '@/constants/fonts';
import { groupBy } from '@/lib/collections';
import { BAD_DAY_MIN_PAIN, GOOD_DAY_MAX_PAIN } from '@/lib/diary/symptoms';
import { formatDayAs } from '@/lib/format';
import { chartLayout } from '@/lib/report/chart';
import { MARK_WORDS } from '@/lib/report/wording';

const HEIGHT = 176;
const WIDEST_BAR = 22;
const NARROWEST_SLOT_FOR_DOTS = 6;
const NARROWEST_SLOT_TO_CROSS = 14;
const LABEL = { fontFamily: FONTS.regular, fontSize: 11 };

// A bar can be too thin to outline, so the marks that have no severity are grey here.
const GREY_OPACITY = { fine: 0.3, unrated: 1 };

const legendOf = (points) => [
	{ label: MARK_WORDS.fine, shape: 'bg-muted/30' },
	{ label: `Good 1–${GOOD_DAY_MAX_PAIN}`, shape: 'bg-mild' },
	{ label: `${GOOD_DAY_MAX_PAIN + 1}–${BAD_DAY_MIN_PAIN - 1}`, shape: 'bg-moderate' },
	{ label: `Bad ${BAD_DAY_MIN_PAIN}+`, shape: 'bg-severe' },
	points.some(({ daysMarked }) => daysMarked.unrated) && {
		label: MARK_WORDS.unrated,
		shape: 'bg-muted',
	},
];

function Axes({ unit, points, layout: { plot, ticks, labelled, xOf } }) {
	const colors = useColors();
	return (
		<G fill={colors.muted}>
			{ticks.map(({ y, size, hours }) => (
				<G key={size}>
					<Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.line} />
					<Text {...LABEL} x={plot.left - 6} y={y + 4} textAnchor="end">
						{String(size)}
					</Text>
					<Text {...LABEL} x={plot.right + 6} y={y + 4} fill={colors.sleep}>
						{`${hours} h`}
					</Text>
				</G>
			))}
			{labelled.map((index) => (
				<Text key={index} {...LABEL} x={xOf(index)} y={HEIGHT - 4} textAnchor="middle">
					{formatDayAs(points[index].from, unit === 'month' ? 'MMM ’yy' : 'd MMM')}
				</Text>
			))}
		</G>
	);
}

function Bars({ points, layout: { slot, xOf, blocksOf } }) {
	const colors = useColors();
	const width = Math.min(WIDEST_BAR, Math.max(slot * 0.7, Math.min(slot - 0.4, 3)));
	const blocks = points.flatMap((point, index) =>
		blocksOf(point).map((block) => ({ ...block, x: xOf(index) - width / 2 })),
	);
	return [...groupBy(blocks, ({ mark }) => mark)].map(([mark, own]) => (
		<Path
			key={mark}
			d={own.map(({ x, y, height }) => `M${x} ${y}h${width}v${height}h${-width}z`).join('')}
			fill={colors[mark in GREY_OPACITY ? 'muted' : mark]}
			fillOpacity={GREY_OPACITY[mark]}
		/>
	));
}

function SleepLine({ points, isBold, layout: { slot, sleepRuns, xOf, hoursY } }) {
	const colors = useColors();
	return sleepRuns.map((run) => {
		const dots = run.map((index) => [xOf(index), hoursY(points[index].usualSleep)]);
		const line = { points: dots.join(' '), fill: 'none', strokeLinejoin: 'round' };
		return (
			<G key={run[0]}>
				{isBold && <Polyline {...line} stroke={colors.card} strokeWidth={4} />}
				<Polyline {...line} stroke={colors.sleep} strokeWidth={isBold ? 2 : 1} />
				{(slot > NARROWEST_SLOT_FOR_DOTS || run.length === 1) &&
					dots.map(([x, y]) => (
						<Circle
							key={x}
							cx={x}
							cy={y}
							r={isBold ? 3.5 : 2.5}
							fill={colors.sleep}
							stroke={colors.card}
						/>
					))}
			</G>
		);
	});
}

/** A pointer under the axis, which cannot be taken for a bar. */
function Selection({ x, plot }) {
	const { accent } = useColors();
	return (
		<>
			<Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={accent} strokeDasharray="2 3" />
			<Path d={`M${x} ${plot.bottom + 3}l5 7h-10z`} fill={accent} />
		</>
	);
}

export function PainSleepChart({ unit, points, index, summary, onSelect }) {
	const [width, setWidth] = useState(0);
	const frame = useRef(null);
	// Waiting for `onLayout` would leave the chart out of the first frame.
	useLayoutEffect(() => setWidth(frame.current.getBoundingClientRect().width), []);
	const layout = chartLayout(unit, points, width, HEIGHT);
	// The sleep line crosses wide bars, and passes behind thin ones that it would hide.
	const areBarsWide = layout.slot > NARROWEST_SLOT_TO_CROSS;
	const sleep = <SleepLine points={points} layout={layout} isBold={areBarsWide} />;
	return (
		<View className="gap-1">
			<View className="flex-row flex-wrap justify-between gap-x-3">
				<Caption variant="caption">
					{unit === 'day' ? 'Highest pain' : 'Days, by highest pain'}
				</Caption>
				<Legend items={[{ label: 'Sleep hours', shape: 'h-0.5 w-4 bg-sleep' }]} />
			</View>
			<View
				ref={frame}
				accessible
				role="img"
				aria-label={summary}
				style={{ height: HEIGHT }}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
				onStartShouldSetResponder={() => true}
				onResponderRelease={({ nativeEvent }) => onSelect(layout.indexAt(nativeEvent.locationX))}
			>
				{width > 0 && (
					<Svg width={width} height={HEIGHT} pointerEvents="none">
						<Axes unit={unit} points={points} layout={layout} />
						<Selection x={layout.xOf(index)} plot={layout.plot} />
						{!areBarsWide && sleep}
						<Bars points={points} layout={layout} />
						{areBarsWide && sleep}
					</Svg>
				)}
			</View>
			<Legend items={legendOf(points)} />
		</View>
	);
}
