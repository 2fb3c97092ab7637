/** A phone never evicts an app's files, so there is nothing to ask for. */
export const askToKeepData = async () => {};
