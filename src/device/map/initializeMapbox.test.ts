import { LogManager, TransformRequestManager } from '@maplibre/maplibre-react-native';
import { readFileSync } from 'node:fs';

import { createMapService } from '../mapService';

jest.mock('@maplibre/maplibre-react-native', () => ({
  LogManager: { setLogLevel: jest.fn() },
  TransformRequestManager: { addUrlSearchParam: jest.fn() },
}));

const addUrlSearchParam = jest.mocked(TransformRequestManager.addUrlSearchParam);

beforeEach(() => jest.clearAllMocks());

function readPackageFile(relativePath: string): string {
  return readFileSync(`node_modules/@maplibre/maplibre-react-native/${relativePath}`, 'utf8');
}

test('sets the token transform synchronously on creation', () => {
  createMapService('pk.test');
  expect(addUrlSearchParam).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'access_token', value: 'pk.test' }),
  );
});

test("adds the token only to requests for Mapbox's host", () => {
  createMapService('pk.test');
  const pattern = new RegExp(addUrlSearchParam.mock.calls[0]![0].match!);
  expect('https://api.mapbox.com/styles/v1').toMatch(pattern);
  expect('https://api.mapbox.com.example/styles/v1').not.toMatch(pattern);
});

test('disables the log levels that contain the token', () => {
  createMapService('pk.test');
  expect(LogManager.setLogLevel).toHaveBeenCalledWith('warn');
});

test.each([null, ''])('treats the token %p as absent', (accessToken) => {
  expect(createMapService(accessToken).hasAccessToken).toBe(false);
  expect(addUrlSearchParam).not.toHaveBeenCalled();
});

test('the installed Android source is patched to resolve mapbox:// URLs', () => {
  const source = readPackageFile(
    'android/src/main/java/org/maplibre/reactnative/components/mapview/MLRNMapViewModule.kt',
  );
  expect(source).toContain('import org.maplibre.android.WellKnownTileServer');
  expect(source).toMatch(/MapLibre\.getInstance\(.+, "placeholder", WellKnownTileServer\.Mapbox\)/);
});

test('the installed iOS source is patched to resolve mapbox:// URLs', () => {
  expect(readPackageFile('ios/modules/transform-request/MLRNTransformRequest.m')).toMatch(
    /\+ \(void\)load \{\s+\[MLNSettings useWellKnownTileServer:MLNMapbox\];\s+\[MLNSettings setApiKey:@"placeholder"\];/,
  );
});
