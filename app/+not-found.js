export { MissingPage as default } from '@/src/pages/MissingPage';
