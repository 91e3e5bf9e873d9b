export { PackLayout as default } from '@/src/pages/pack/PackLayout';
