export { MonthScreen as default } from '@/components/insights/MonthScreen';
