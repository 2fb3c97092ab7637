export { DamageScreen as default } from '@/components/settings/DamageScreen';
