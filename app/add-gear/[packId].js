export { AddGearPage as default } from '@/src/pages/gear/AddGearPage';
