export { RecoveryScreen as ErrorBoundary } from '@features/navigation/RecoveryScreen';
export { RootLayout as default } from '@features/navigation/RootLayout';

// A link that opens a deeper screen still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
