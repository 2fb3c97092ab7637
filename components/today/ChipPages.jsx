import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { CHIP_GAP, DOCK_MARGIN } from '@/lib/logAgain/pages';

const SPACED = { gap: CHIP_GAP };
const CONTENT = { ...SPACED, paddingHorizontal: DOCK_MARGIN, paddingTop: CHIP_GAP };

/** The pages of lib/logAgain/pages.js, side by side. `renderChip` gets a chip and its style. */
export function ChipPages({ pages, pageWidth, isHeld, onSwipe, renderChip }) {
	const scroller = useRef(null);

	// Once the person has finished with the chips, the likeliest ones come back into view.
	useEffect(() => {
		if (!isHeld) scroller.current.scrollTo({ x: 0, animated: false });
	}, [isHeld]);

	return (
		<ScrollView
			ref={scroller}
			horizontal
			role="group"
			aria-label="Log again"
			showsHorizontalScrollIndicator={false}
			snapToInterval={pageWidth + CHIP_GAP}
			decelerationRate="fast"
			onTouchStart={onSwipe}
			className="shrink-0 grow-0"
			contentContainerStyle={CONTENT}
		>
			{pages.map((rows, page) => (
				<View key={page} style={SPACED}>
					{rows.map((row, line) => (
						<View
							key={line}
							className={rows.length > 1 ? 'grow flex-row' : 'flex-row'}
							style={SPACED}
						>
							{row.map(({ chip, width }) =>
								renderChip(chip, { minWidth: width, maxWidth: pageWidth }),
							)}
						</View>
					))}
				</View>
			))}
		</ScrollView>
	);
}
