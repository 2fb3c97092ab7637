/** Lets input and drawing in between the slices of a long job. */
export const breathe = () => new Promise((resolve) => setTimeout(resolve, 0));
