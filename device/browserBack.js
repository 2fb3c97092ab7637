// A phone's back button goes through the navigator, which asks before it removes a screen.
export const watchBrowserBack = () => () => {};
export const interceptBrowserBack = () => () => {};
