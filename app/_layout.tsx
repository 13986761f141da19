export { AppShell as default } from '@/components/App/AppShell';
export { UnexpectedErrorScreen as ErrorBoundary } from '@/components/App/UnexpectedErrorScreen';

/** Puts the Queue below any screen that a link opens, so that Back leads to it. */
export const unstable_settings = { anchor: 'index' };
