import { useState } from 'react';
import { useStore } from 'zustand';

import type { PreparedTrack } from '@core/track/preparedTrack';
import { conditionsStore } from '@dev/simulation/conditions';
import { findExitBearingDeg } from '@dev/simulation/simulatedFix';

import { ConditionChoice, ConditionToggle } from './ConditionFields';

const DEFAULT_OFFSET_M = 140;

export function MovementControls({ track }: { track: PreparedTrack | null }) {
  const distanceM = useStore(conditionsStore, (conditions) => conditions.distanceM);
  const [offsetText, setOffsetText] = useState(String(DEFAULT_OFFSET_M));
  const progressPercent = track ? Math.round((distanceM / track.distanceM) * 100) : 0;

  function jumpToPercent(percent: number): void {
    if (track) conditionsStore.setState({ distanceM: (track.distanceM * percent) / 100 });
  }

  function leaveTrack(): void {
    if (!track) return;
    const offsetM = Number(offsetText);
    const bearingDeg = findExitBearingDeg(track, distanceM, offsetM);
    conditionsStore.setState({ offset: { distanceM: offsetM, bearingDeg }, isWalking: false });
  }

  return (
    <fieldset disabled={!track}>
      <legend>{track ? 'Movement' : 'Movement (follow a track first)'}</legend>
      <ConditionToggle name="isWalking" />
      <ConditionToggle name="isWalkingBackwards" />
      <ConditionChoice name="speedKmh" />
      <label className="field">
        At {progressPercent}%
        <input
          type="range"
          aria-label="Position on the track (%)"
          value={progressPercent}
          onChange={({ target }) => jumpToPercent(target.valueAsNumber)}
        />
      </label>
      <label className="field">
        Distance to leave by (m)
        <input
          type="number"
          min={0}
          step={10}
          value={offsetText}
          onChange={({ target }) => setOffsetText(target.value)}
        />
      </label>
      <div className="actions">
        <button onClick={leaveTrack}>Leave the track</button>
        <button onClick={() => conditionsStore.setState({ offset: null, isFarAway: false })}>
          Return
        </button>
      </div>
    </fieldset>
  );
}
