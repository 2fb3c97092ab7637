export { TimelineScreen as default } from '@/components/timeline/TimelineScreen';
