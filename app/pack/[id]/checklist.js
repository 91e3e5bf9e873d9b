export { ChecklistPage as default } from '@/src/pages/pack/ChecklistPage';
