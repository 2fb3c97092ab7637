import { useLayoutEffect } from 'react';
import { watchBrowserBack } from '@/device/browserBack';

/** For the root layout, whose layout effects run before the router's own effects. */
export const useBrowserBackWatch = () => useLayoutEffect(() => watchBrowserBack(), []);
