import { QueryClientProvider } from '@tanstack/react-query';
import { queryClient } from '@/actions/queryClient';
import { SAVE_REHEARSALS } from '@/actions/saveRehearsals';
import { drawUnseen } from '@/components/ui/drawUnseen';
import { useDraftForm } from '@/hooks/editor/useDraftForm';
import { newDraft } from '@/lib/drafts/entryDraft';
import { momentAt } from '@/lib/drafts/momentDraft';
import { napDraft } from '@/lib/drafts/sleepDefaults';
import { EditorFrame } from './EditorFrame';
import { EntryFields } from './EntryFields';

const blank = (category, sleep) => newDraft(category, momentAt(Date.now()), sleep);

function BlankForm({ initial }) {
	const { draft, errors } = useDraftForm(initial);
	return (
		<QueryClientProvider client={queryClient}>
			<EditorFrame guard={{}}>
				<EntryFields draft={draft} formErrors={errors} />
			</EditorFrame>
		</QueryClientProvider>
	);
}

/** What is slow only the first time that an editor opens or saves. None of it is seen or stored. */
export const REHEARSALS = [
	() => drawUnseen(<BlankForm initial={blank('sleep', napDraft(Date.now(), 1))} />),
	() => drawUnseen(<BlankForm initial={blank('symptom')} />),
	...SAVE_REHEARSALS,
];
