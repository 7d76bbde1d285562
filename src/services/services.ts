import type { ComponentType } from 'react';

import type { AlertService } from './alertService';
import type { FileService } from './fileService';
import type { KeyValueStore } from './keyValueStore';
import type { LocationService } from './locationService';
import type { MapService } from './mapService';
import type { MapViewProps } from './mapView';
import type { NetworkService } from './networkService';
import type { PoiService } from './poiService';
import type { SvgCaptureService } from './svgCaptureService';
import type { SystemService } from './systemService';

/** Everything that touches the device. An entry point creates these and hands them in. */
export interface Services {
  alerts: AlertService;
  files: FileService;
  keyValueStore: KeyValueStore;
  location: LocationService;
  maps: MapService;
  network: NetworkService;
  pointsOfInterest: PoiService;
  svgCapture: SvgCaptureService;
  system: SystemService;
  MapView: ComponentType<MapViewProps>;
}
