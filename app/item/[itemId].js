export { EditItemPage as default } from '@/src/pages/gear/EditItemPage';
