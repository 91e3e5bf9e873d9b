export { RootLayout as default } from '@/src/pages/root/RootLayout';
export { CrashPage as ErrorBoundary } from '@/src/pages/root/CrashPage';
