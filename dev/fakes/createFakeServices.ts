import type { Services } from '@services/services';
import { createFakePoiService } from '@test/fakePoiService';

import { createFakeAlertService, type FakeAlertService } from './fakeAlertService';
import { createFakeFileService, type FakeFileService } from './fakeFileService';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeLocationService, type FakeLocationService } from './fakeLocationService';
import { createFakeMapService, type FakeMapService } from './fakeMapService';
import { createFakeNetworkService, type FakeNetworkService } from './fakeNetworkService';
import { createFakeSvgCaptureService, type FakeSvgCaptureService } from './fakeSvgCaptureService';
import { createFakeSystemService, type FakeSystemService } from './fakeSystemService';

export interface FakeServices extends Services {
  alerts: FakeAlertService;
  files: FakeFileService;
  keyValueStore: FakeKeyValueStore;
  location: FakeLocationService;
  maps: FakeMapService;
  network: FakeNetworkService;
  svgCapture: FakeSvgCaptureService;
  system: FakeSystemService;
}

/** The default `MapView` renders nothing, so that Node tests need no React Native. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const system = overrides.system ?? createFakeSystemService();
  return {
    alerts: createFakeAlertService(),
    files: createFakeFileService(),
    keyValueStore: createFakeKeyValueStore(),
    location: createFakeLocationService(system),
    maps: createFakeMapService(),
    network: createFakeNetworkService(),
    pointsOfInterest: createFakePoiService(),
    svgCapture: createFakeSvgCaptureService(),
    system,
    MapView: () => null,
    ...overrides,
  };
}
