export { JobStatus } from '@/components/ui/JobStatus';
