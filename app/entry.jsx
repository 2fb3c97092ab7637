export { EntryEditor as default } from '@/components/editor/EntryEditor';
