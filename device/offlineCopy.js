/** A phone has the whole app installed, and its store brings the updates. */
export const keepOfflineCopy = () => {};
