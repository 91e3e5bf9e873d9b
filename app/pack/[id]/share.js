export { SharePage as default } from '@/src/pages/pack/SharePage';
