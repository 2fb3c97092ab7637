import { dismissRecoveryNote } from '@/actions/safekeeping';
import { useAnnouncement } from '@/components/ui/Announcement';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/data/useSettings';
import { QuietNotice } from './QuietNotice';

/** Says what was recovered from the phone's second copy, until it has been read. */
export function RecoveryNotice() {
	const { recoveryNote } = useSettings().data;
	useAnnouncement(recoveryNote);
	if (!recoveryNote) return null;
	return (
		<QuietNotice icon="shield-checkmark-outline" tint="good" choices={{ OK: dismissRecoveryNote }}>
			<Text className="text-sm">{recoveryNote}</Text>
		</QuietNotice>
	);
}
