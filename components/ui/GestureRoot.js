// It must lie outside any scroller, or Android's takes a drag away from a slider as the thumb drifts.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
