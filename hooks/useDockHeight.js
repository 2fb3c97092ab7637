import { sharedValue } from './sharedValue';

/** The height of Today's dock, which a toast stays clear of. */
export const { set: setDockHeight, useValue: useDockHeight } = sharedValue(0);
