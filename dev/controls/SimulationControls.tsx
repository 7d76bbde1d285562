import './controls.css';

import { useStore } from 'zustand';

import { resetBrowserStorage, restartApp } from '@dev/browser/browserStorage';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import type { FollowStore } from '@state/follow/followStore';

import { ConditionChoice, ConditionToggle } from './ConditionFields';
import { MovementControls } from './MovementControls';
import { PhoneControls } from './PhoneControls';

interface SimulationControlsProps {
  fakes: FakeServices;
  follow: FollowStore;
}

export function SimulationControls({ fakes, follow }: SimulationControlsProps) {
  const track = useStore(follow, (state) => state.track);

  async function storeDamagedTrack() {
    await fakes.keyValueStore.setItem('track:damaged', '{');
    await restartApp();
  }

  return (
    <aside className="simulation-controls" aria-label="Simulation">
      <header>
        <h2>Simulation</h2>
        <button onClick={restartApp}>Restart the app</button>
        <button onClick={resetBrowserStorage}>Reset everything</button>
      </header>
      <div className="columns">
        <MovementControls track={track} />
        <fieldset>
          <legend>GPS</legend>
          <ConditionChoice name="gpsSignal" />
          <ConditionToggle name="isFarAway" />
        </fieldset>
        <PhoneControls fakes={fakes} />
        <fieldset>
          <legend>Permissions</legend>
          <ConditionChoice name="foregroundLocation" />
          <ConditionChoice name="backgroundLocation" />
          <ConditionChoice name="notifications" />
          <ConditionToggle name="isLocationApproximate" />
          <ConditionToggle name="areLocationServicesOff" />
          <ConditionToggle name="arePromptsDenied" />
        </fieldset>
        <fieldset>
          <legend>Mapbox</legend>
          <ConditionChoice name="downloadPace" />
          <ConditionChoice name="downloadFailure" />
          <ConditionToggle name="areSnapshotsFailing" />
          <ConditionToggle name="isTokenMissing" />
        </fieldset>
        <fieldset>
          <legend>Storage</legend>
          <ConditionToggle name="areWritesFailing" />
          <ConditionToggle name="areReadsFailing" />
          <ConditionToggle name="isFreeSpaceLow" />
          <button onClick={storeDamagedTrack}>Store a damaged track</button>
        </fieldset>
      </div>
    </aside>
  );
}
