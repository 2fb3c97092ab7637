export { DeleteAllSheet as default } from '@/components/settings/DeleteAllSheet';
