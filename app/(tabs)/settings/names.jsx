export { NamesScreen as default } from '@/components/settings/NamesScreen';
