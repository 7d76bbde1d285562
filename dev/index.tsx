import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createStores } from '@state/stores';

import { createBrowserSvgCaptureService } from './browser/createBrowserSvgCaptureService';
import { playBeeps } from './browser/playBeeps';
import { SimulationControls } from './controls/SimulationControls';
import { createPreviewFakes } from './createPreviewFakes';
import { applyDisplayOptions } from './frame/applyDisplayOptions';
import { PhoneFrame } from './frame/PhoneFrame';
import { startLocationSimulation } from './simulation/startLocationSimulation';
import { syncFakes, syncPermissions } from './simulation/syncConditions';

const NOTIFICATION_POLL_INTERVAL_MS = 1000;

async function startPreview(): Promise<void> {
  applyDisplayOptions();
  const fakes = await createPreviewFakes();
  syncFakes(fakes);
  const services = { ...fakes, svgCapture: createBrowserSvgCaptureService() };
  const stores = createStores(services);

  fakes.location.setBackgroundHandler(stores.follow.getState().processBackgroundFixes);
  syncPermissions(fakes, stores.permissions);
  startLocationSimulation(fakes.location, stores.follow);
  playBeeps(fakes.alerts);
  setInterval(() => fakes.alerts.showDueNotifications(Date.now()), NOTIFICATION_POLL_INTERVAL_MS);

  registerRootComponent(() => (
    <>
      <link rel="icon" href="data:," />
      <PhoneFrame fakes={fakes} settings={stores.settings}>
        <App services={services} stores={stores} />
      </PhoneFrame>
      <SimulationControls fakes={fakes} follow={stores.follow} />
    </>
  ));
}

void startPreview();
