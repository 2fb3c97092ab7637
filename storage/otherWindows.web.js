/** Passes other tabs' messages to `onMessage`, and returns the function that posts to them. */
export function joinOtherWindows(onMessage) {
	const channel = new BroadcastChannel('symptom-trigger-log');
	channel.onmessage = ({ data }) => onMessage(data);
	return (message) => channel.postMessage(message);
}
