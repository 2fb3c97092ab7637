// On a phone a dialog needs what a sheet does, and no focus handlers.
export { useSheetFocus as useDialogFocus } from './useSheetFocus';
