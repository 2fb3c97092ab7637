// The native halves of the Android date and time dialogs.
export const androidPicker = {
	// The dialog on screen: its `mode`, its `options`, and `answer(instant)`, where null dismisses it.
	open: null,
};

const dialog = (mode) => ({
	open: (options) =>
		new Promise((resolve) => {
			function answer(timestamp) {
				androidPicker.open = null;
				resolve({ action: timestamp === null ? 'dismissedAction' : `${mode}SetAction`, timestamp });
			}
			androidPicker.open = { mode, options, answer };
		}),
	dismiss: async () => true,
});

export const RNCDatePicker = dialog('date');
export const RNCTimePicker = dialog('time');
