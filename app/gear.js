export { GearPage as default } from '@/src/pages/gear/GearPage';
