import { sharedValue } from './sharedValue';

/** When the diary was last erased, so that screens can forget what was typed or ticked in them. */
export const { set: setErasedAt, useValue: useErasedAt } = sharedValue(0);
