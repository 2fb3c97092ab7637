import { useState } from 'react';
import { giveConsent, withdrawConsent } from '@/actions/analyses';
import { AnalysisConsent } from '@/components/diary/AnalysisConsent';
import { useSettings } from '@/hooks/data/useSettings';
import { SwitchCard } from './SwitchCard';

const AGREED = 'Entries are sent only when you ask for an analysis. Turn off to withdraw consent.';
const NOT_AGREED = 'Nothing is sent. You will be asked for consent before an analysis.';

export function AnalysisConsentSetting() {
	const { aiConsentGiven } = useSettings().data;
	const [isAsking, setIsAsking] = useState(false);

	function agree() {
		setIsAsking(false);
		giveConsent();
	}

	return (
		<SwitchCard
			label="Consent to AI analysis"
			value={aiConsentGiven}
			state={{ text: aiConsentGiven ? AGREED : NOT_AGREED }}
			onChange={(isOn) => (isOn ? setIsAsking(true) : withdrawConsent())}
		>
			{isAsking && (
				<AnalysisConsent
					confirmLabel="Agree"
					onConfirm={agree}
					onCancel={() => setIsAsking(false)}
				/>
			)}
		</SwitchCard>
	);
}
