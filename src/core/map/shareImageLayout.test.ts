import { prepareSyntheticTrack } from '@test/tracks/syntheticTracks';

import { buildShareImagePath, getShareImageCamera, projectToShareImage } from './shareImageLayout';

const CAMERA = { center: { lat: 45.8, lon: 6.8 }, zoom: 10.5 };
const NORTH_EAST = { lat: 45.85, lon: 6.9 };
const SOUTH_WEST = { lat: 45.78, lon: 6.75 };

// The expected pixels come from y = ln(tan(π/4 + lat/2)) in a world 1024 × 2^zoom pixels wide.
test.each([
  [CAMERA.center, 540, 540],
  [NORTH_EAST, 951.9, 244.4],
  [SOUTH_WEST, 334.0, 658.1],
])('projects %j to pixel (%d, %d)', (position, expectedX, expectedY) => {
  expect(projectToShareImage(position, CAMERA)).toEqual([
    expect.closeTo(expectedX, 1),
    expect.closeTo(expectedY, 1),
  ]);
});

test('keeps the track inside the image and above the caption', () => {
  const camera = getShareImageCamera([6.75, 45.78, 6.9, 45.85]);
  const [left, bottom] = projectToShareImage(SOUTH_WEST, camera);
  const [right, top] = projectToShareImage(NORTH_EAST, camera);

  expect(Math.min(left, top, 1080 - right)).toBeGreaterThanOrEqual(60);
  expect(bottom).toBeLessThanOrEqual(700);
});

test('draws each segment as its own subpath', async () => {
  const track = await prepareSyntheticTrack([
    [SOUTH_WEST, CAMERA.center],
    [NORTH_EAST, CAMERA.center],
  ]);

  expect(buildShareImagePath(track, CAMERA)).toBe('M334,658.1L540,540M951.9,244.4L540,540');
});
