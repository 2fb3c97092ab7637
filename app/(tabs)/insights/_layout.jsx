export { default, unstable_settings } from '../settings/_layout';
