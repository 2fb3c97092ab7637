import { lazyComponent } from '@/components/ui/lazyComponent';

/** A screen that launch does not wait for. Its modules run only when it is opened. */
export const laterScreen = (name) => lazyComponent(() => import('./screens'), name);
