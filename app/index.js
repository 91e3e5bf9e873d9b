export { PacksPage as default } from '@/src/pages/packs/PacksPage';
