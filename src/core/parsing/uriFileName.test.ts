import { getUriFileName } from './uriFileName';

test.each([
  ['https://example.org/trips/Mont%20Blanc.GPX?key=a.tcx', 'Mont Blanc.GPX'],
  ['content://documents/document/primary%3ADownload%2Fride.tcx', 'ride.tcx'],
  ['content://chat.provider/item/1234', null],
  ['https://example.org/100%.gpx', null],
])('reads the file name of %s as %s', (uri, fileName) => {
  expect(getUriFileName(uri)).toBe(fileName);
});
