export { NewPackPage as default } from '@/src/pages/packs/NewPackPage';
