export { feelTap } from '@/device/haptics';
