import { createStore } from 'zustand';

/** What screens share while the app runs. None of it is stored. */
export const appState = createStore(() => ({
	// The height of Today's dock, which a toast stays clear of.
	dockHeight: 0,
	// When the diary was last erased, so that screens can forget what was typed or ticked in them.
	erasedAt: 0,
	// `{ access, syncedAt, foundSteps }` as last learnt from the health store.
	stepSync: {},
}));

export const setDockHeight = (dockHeight) => appState.setState({ dockHeight });
