import { useState } from 'react';
import { View } from 'react-native';
import { endEpisode, rateEpisode } from '@/actions/episodes';
import { dismissEpisode } from '@/actions/ongoing';
import { SeverityBadge } from '@/components/diary/SeverityBadge';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useNow, useUses24Hours } from '@/hooks/useClock';
import { titleOf } from '@/lib/diary/describe';
import { soFarText } from '@/lib/diary/status';
import { whenText } from '@/lib/logAgain/faces';
import { EndedEarlier } from './EndedEarlier';
import { IntensityScale } from './IntensityScale';
import { SmallButton } from './SmallButton';

/** A symptom that may still be going on. Among several, each is one line until it is tapped. */
export function OngoingCard({ episode, isAlone }) {
	const now = useNow();
	const uses24Hours = useUses24Hours();
	const [asking, setAsking] = useState(null);
	const { intensity } = episode.entries.at(-1);
	const name = titleOf(episode.entries[0]);
	const showsAll = isAlone || asking !== null;
	const close = () => setAsking(null);
	const opening = (question) => ({
		'aria-expanded': asking === question,
		onPress: () => setAsking(asking === question ? null : question),
	});

	function rate(value) {
		close();
		rateEpisode(episode, value);
	}

	const ended = { isMain: true, label: 'Ended', onPress: () => endEpisode(episode) };
	return (
		<Card role="group" aria-label={`${name}, still going on`}>
			<View className="flex-row items-center">
				<Tappable
					className="flex-1 flex-row flex-wrap content-center items-center gap-x-2 py-1 pl-3"
					{...opening('intensity')}
				>
					{intensity !== null && <SeverityBadge intensity={intensity} />}
					<View className="shrink grow basis-[7rem]">
						<Text
							variant="strong"
							className={isAlone ? 'min-[360px]:text-lg' : 'text-sm min-[360px]:text-base'}
						>
							{soFarText(episode, now)}
						</Text>
						{showsAll && (
							<Text variant="caption">{`Since ${whenText(episode.start, now, uses24Hours)}`}</Text>
						)}
					</View>
					{!showsAll && <Icon name="chevron-down" tint="muted" size={12} />}
				</Tappable>
				{showsAll ? (
					<IconButton
						label={`Dismiss ${name}`}
						icon="close"
						tint="muted"
						onPress={() => dismissEpisode(episode)}
					/>
				) : (
					<SmallButton {...ended} className="m-1 px-2 min-[360px]:px-4" />
				)}
			</View>
			{showsAll && asking !== 'end' && (
				<View className="flex-row flex-wrap gap-1 p-1.5 pt-0.5">
					<SmallButton {...ended} className="grow-[3] px-1.5" />
					<SmallButton label="Ended earlier" className="grow px-1.5" {...opening('end')} />
					<SmallButton label="New intensity" className="grow px-1.5" {...opening('intensity')} />
				</View>
			)}
			{asking === 'intensity' && (
				<IntensityScale question="How strong is it now?" onRate={rate} onCancel={close} />
			)}
			{asking === 'end' && <EndedEarlier episode={episode} onCancel={close} />}
		</Card>
	);
}
