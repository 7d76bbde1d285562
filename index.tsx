import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/App';
import { createBundledPoiService } from '@data/bundledPoiService';
import { defineBackgroundTasks } from '@device/backgroundTasks';
import { createDeviceServices } from '@device/createDeviceServices';
import { createStores } from '@state/stores';

// App hides the splash screen once the stores and fonts have loaded.
void preventAutoHideAsync();

const services = { ...createDeviceServices(), pointsOfInterest: createBundledPoiService() };
const stores = createStores(services);

defineBackgroundTasks({
  onFixes: (fixes) => stores.follow.getState().processBackgroundFixes(fixes),
  onMute: () => stores.follow.getState().muteAlert(),
});

function Root() {
  return <App services={services} stores={stores} />;
}

registerRootComponent(Root);
