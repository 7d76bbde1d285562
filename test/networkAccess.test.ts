import { readdirSync, readFileSync } from 'node:fs';

const SHIPPED_FILES = [
  'index.tsx',
  ...['app', 'src'].flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(
      (path) => `${directory}/${path.replaceAll('\\', '/')}`,
    ),
  ),
].filter((path) => /\.(tsx?|json)$/.test(path) && !path.includes('.test.'));

const NETWORK_CALL_PATTERN =
  /\bfetch\(|XMLHttpRequest|WebSocket|EventSource|sendBeacon|downloadFileAsync|uploadAsync|(Download|Upload)(Task|Resumable)|PushTokenAsync|[gG]eocodeAsync/;
const HOST_PATTERN = /(?<=(?:https?|wss?):\/\/)[\w-]+(?:\.[\w-]+)+/g;

function listFilesMatching(pattern: RegExp): string[] {
  return SHIPPED_FILES.filter((path) => pattern.test(readFileSync(path, 'utf8'))).sort();
}

test('only the Mapbox image request and the URL import call the network', () => {
  expect(listFilesMatching(NETWORK_CALL_PATTERN)).toEqual([
    'src/device/map/staticImage.ts',
    'src/device/networkService.ts',
  ]);
});

test('only the URL import uses the network service to fetch', () => {
  expect(listFilesMatching(/\.fetchUrl\b/)).toEqual(['src/state/import/downloadFile.ts']);
});

test('the shipped source names no host but Mapbox, the credit links and the GPX namespace', () => {
  const hostsByFile = SHIPPED_FILES.flatMap((path) => {
    const hosts = readFileSync(path, 'utf8').match(HOST_PATTERN);
    return hosts ? [[path, [...new Set(hosts)]]] : [];
  });

  expect(Object.fromEntries(hostsByFile)).toEqual({
    'src/device/map/staticImage.ts': ['api.mapbox.com'],
    'src/core/export/gpxWriter.ts': ['www.topografix.com'],
    'src/features/common/map/MapCreditRows.tsx': [
      'www.mapbox.com',
      'www.openstreetmap.org',
      'www.maxar.com',
    ],
  });
});
