/** Asks the browser not to evict the diary when space runs low. Only secure pages can ask. */
export const askToKeepData = async () => navigator.storage?.persist();
