export { RenameEditor as default } from '@/components/editor/RenameEditor';
