import { findForbiddenModules } from './bundleRules';

test.each([
  '/dev/fakes/fakeMapService.ts',
  '/test/syntheticTracks.ts',
  '/node_modules/maplibre-gl/dist/maplibre-gl.mjs',
  '/node_modules/@expo/vector-icons/Fonts/Ionicons.ttf',
  '/node_modules/fonts/AtkinsonHyperlegibleNext_300Light.ttf',
])('rejects %s', (modulePath) => {
  expect(findForbiddenModules([modulePath])).toEqual([modulePath]);
});

test.each([
  '/src/device/NativeMapView.tsx',
  '/node_modules/@maplibre/maplibre-gl-style-spec/dist/index.mjs',
  '/node_modules/expo/src/dev/index.ts',
  '/node_modules/@expo/vector-icons/Fonts/MaterialCommunityIcons.ttf',
])('accepts %s', (modulePath) => {
  expect(findForbiddenModules([modulePath])).toEqual([]);
});
