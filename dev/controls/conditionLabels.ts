/** The accessible names of the controls, shared with the Playwright driver. */
export const TOGGLE_LABELS = {
  isWalking: 'Walk',
  isWalkingBackwards: 'Walk backwards',
  isFarAway: 'Far from the track',
  isLocationApproximate: 'Approximate location',
  areLocationServicesOff: 'Location services off',
  arePromptsDenied: 'Deny prompts',
  isOffline: 'Airplane mode',
  isTokenMissing: 'No Mapbox token',
  isFreeSpaceLow: 'Low free space',
  areSnapshotsFailing: 'Fail snapshots',
  areWritesFailing: 'Fail writes',
  areReadsFailing: 'Fail reads',
} as const;

const PERMISSION_STATES = ['undetermined', 'granted', 'denied'] as const;

export const CHOICES = {
  speedKmh: { label: 'Pace (km/h)', options: [2, 4, 15, 30, 100] },
  gpsSignal: { label: 'GPS signal', options: ['good', 'weak', 'lost'] },
  foregroundLocation: { label: 'Location', options: PERMISSION_STATES },
  backgroundLocation: { label: 'Background location', options: PERMISSION_STATES },
  notifications: { label: 'Notifications', options: PERMISSION_STATES },
  downloadPace: { label: 'Download pace', options: ['slow', 'normal', 'fast'] },
  downloadFailure: {
    label: 'Download failure',
    options: ['none', 'unauthorized', 'tileLimit', 'noTiles', 'unknown'],
  },
} as const;

export type ToggleName = keyof typeof TOGGLE_LABELS;
export type ChoiceName = keyof typeof CHOICES;
