export { ImportScreen as default } from '@/components/settings/import/ImportScreen';
