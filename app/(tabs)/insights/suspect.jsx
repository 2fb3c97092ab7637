export { SuspectScreen as default } from '@/components/insights/patterns/SuspectScreen';
