import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@features/app/AppProviders';
import type { AppContextValue } from '@features/app/appContext';

const routes = require.context('../app');

export function App({ services, stores }: AppContextValue) {
  return (
    <AppProviders services={services} stores={stores}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
