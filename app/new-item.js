export { NewItemPage as default } from '@/src/pages/gear/NewItemPage';
