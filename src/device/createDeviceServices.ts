import Constants from 'expo-constants';

import type { Services } from '@services/services';

import { createAlertService } from './alertService';
import { createFileService } from './fileService';
import { createKeyValueStore } from './keyValueStore';
import { createLocationService } from './locationService';
import { createMapService } from './mapService';
import { NativeMapView } from './NativeMapView';
import { createNetworkService } from './networkService';
import { createSvgCaptureService } from './svgCaptureService';
import { createSystemService } from './systemService';

/** Returns null when the app was built with MAPBOX_ACCESS_TOKEN unset or empty. */
function getMapboxAccessToken(): string | null {
  return Constants.expoConfig?.extra?.mapboxAccessToken || null;
}

export function createDeviceServices(): Omit<Services, 'pointsOfInterest'> {
  return {
    alerts: createAlertService(),
    files: createFileService(),
    keyValueStore: createKeyValueStore(),
    location: createLocationService(),
    maps: createMapService(getMapboxAccessToken()),
    network: createNetworkService(),
    svgCapture: createSvgCaptureService(),
    system: createSystemService(),
    MapView: NativeMapView,
  };
}
