/** On a phone the dialog primitive holds the screen reader by itself. */
export const useDialogFocus = () => ({});
