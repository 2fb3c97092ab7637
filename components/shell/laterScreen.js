import { lazyComponent } from '@/components/ui/lazyComponent';

export const loadScreens = () => import('./screens');

/** A screen that launch does not wait for. Its modules run only when it is opened. */
export const laterScreen = (name) => lazyComponent(loadScreens, name);
