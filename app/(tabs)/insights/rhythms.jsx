export { RhythmsScreen as default } from '@/components/insights/patterns/RhythmsScreen';
