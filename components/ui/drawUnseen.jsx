/** A phone's code is compiled when the app is built, so there is nothing to gain. */
export const drawUnseen = async () => {};
