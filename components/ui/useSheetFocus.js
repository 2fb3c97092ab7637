/** A phone moves its screen reader into a modal screen and back by itself. */
export const useSheetFocus = () => undefined;
