export { FindingScreen as default } from '@/components/insights/patterns/FindingScreen';
