import { useSyncExternalStore } from 'react';

import { pickBrowserFiles } from '@dev/browser/browserFiles';
import { getSignalCount } from '@dev/browser/playBeeps';
import type { FakeAlertService } from '@dev/fakes/fakeAlertService';
import type { FakeServices } from '@dev/fakes/createFakeServices';

import { ConditionToggle } from './ConditionFields';

interface SignalIndicatorProps {
  alerts: FakeAlertService;
  signal: 'vibrate' | 'beep';
  label: string;
}

function SignalIndicator({ alerts, signal, label }: SignalIndicatorProps) {
  const signalCount = useSyncExternalStore(alerts.subscribe, () => getSignalCount(alerts, signal));
  return (
    <div className="field">
      {label}
      {/* The key restarts the highlight animation at each signal. */}
      <output key={signalCount} aria-label={label} className={signalCount > 0 ? 'active' : ''}>
        {signalCount}
      </output>
    </div>
  );
}

export function PhoneControls({ fakes: { alerts, files, system } }: { fakes: FakeServices }) {
  const isActive = useSyncExternalStore(system.subscribeToAppActivity, system.isAppActive);

  async function receiveFiles(): Promise<void> {
    const pickedFiles = await pickBrowserFiles();
    system.setAppActive(true);
    files.deliverIncomingFiles(pickedFiles);
  }

  return (
    <fieldset>
      <legend>Phone</legend>
      <ConditionToggle name="isOffline" />
      <label className="field">
        App in the background
        <input
          type="checkbox"
          checked={!isActive}
          onChange={({ target }) => system.setAppActive(!target.checked)}
        />
      </label>
      <SignalIndicator alerts={alerts} signal="vibrate" label="Vibrations" />
      <SignalIndicator alerts={alerts} signal="beep" label="Beeps" />
      <div className="actions">
        <button onClick={receiveFiles}>Receive a file</button>
      </div>
    </fieldset>
  );
}
