export { BreakdownPage as default } from '@/src/pages/pack/BreakdownPage';
