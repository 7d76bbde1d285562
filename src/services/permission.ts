/** `undetermined` can still be requested; `denied` can only be changed in the system settings. */
export type PermissionState = 'granted' | 'undetermined' | 'denied';
