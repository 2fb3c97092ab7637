// These share the backup format and its schemas, so they are loaded as one piece when first needed.
export { buildBackup } from './backup';
export { discardDamage, findDamage } from './damage';
export { restoreFile } from './restore';
