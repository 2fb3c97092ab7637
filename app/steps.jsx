export { StepsEditor as default } from '@/components/editor/StepsEditor';
