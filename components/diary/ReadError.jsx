import { useQueryClient } from '@tanstack/react-query';
import { ErrorText } from '@/components/ui/Announcement';
import { Button } from '@/components/ui/Button';
import { EmptyScreen } from '@/components/ui/EmptyState';
import { explain } from '@/lib/errors';

/** Stands in for whatever a failed query would have shown. */
export function ReadError({ query, level }) {
	const queryClient = useQueryClient();
	// Whatever else failed did so for the same reason.
	const retry = () =>
		queryClient.refetchQueries({
			type: 'active',
			predicate: ({ state }) => state.status === 'error',
		});
	return (
		<EmptyScreen icon="alert-circle-outline" title="Couldn't read your diary" level={level}>
			<ErrorText className="text-center">
				{explain(query.error, 'Nothing has been changed.')}
			</ErrorText>
			<Button label="Retry" className="mt-2 px-8" onPress={retry} />
		</EmptyScreen>
	);
}
