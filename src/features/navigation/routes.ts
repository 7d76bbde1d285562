import { router } from 'expo-router';

type TrackSubscreen = 'explore' | 'itinerary' | 'download' | 'share';

export function openTrackScreen(trackId: string, subscreen?: TrackSubscreen): void {
  router.navigate(subscreen ? `/track/${trackId}/${subscreen}` : `/track/${trackId}`);
}

/** Closes every screen above the tabs and selects one of them. */
export function openTab(path: '/' | '/map'): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Opens a track with only the library beneath it, whatever is open now. */
export function openTrackFromLibrary(trackId: string): void {
  openTab('/');
  openTrackScreen(trackId);
}
