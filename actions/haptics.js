export { hapticTap } from '@/device/haptics';
