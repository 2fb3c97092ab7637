import { draftSchema } from '@/lib/drafts/draftSchema';
import { newDraft } from '@/lib/drafts/entryDraft';
import { momentAt } from '@/lib/drafts/momentDraft';
import { entrySchema } from '@/schemas/entry';
import { rowId } from '@/schemas/fields';
import { newId } from '@/storage/ids';

/** The checks of a save, which are slow only the first time. They are short steps, and store nothing. */
export const SAVE_REHEARSALS = [
	() => rowId.parse(newId()),
	() => entrySchema.safeParse({}),
	() => draftSchema(undefined, Date.now).safeParseAsync(newDraft('symptom', momentAt(Date.now()))),
];
