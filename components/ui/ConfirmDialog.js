import { lazyComponent } from './lazyComponent';

/** Asks before an action. Render it only while the question is open. */
export const ConfirmDialog = lazyComponent(() => import('./ModalQuestion'), 'ModalQuestion');
