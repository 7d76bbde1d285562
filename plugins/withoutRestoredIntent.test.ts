import type { ExportedConfig } from 'expo/config-plugins';

import withoutRestoredIntent from './withoutRestoredIntent';

const MAIN_ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

async function applyPlugin(contents: string): Promise<string> {
  const baseConfig = { name: 'Senda', slug: 'senda' };
  const config: ExportedConfig = withoutRestoredIntent(baseConfig);
  const { modResults } = await config.mods!.android!.mainActivity!({
    ...config,
    modRawConfig: baseConfig,
    modResults: { path: 'MainActivity.kt', language: 'kt', contents },
    modRequest: {
      projectRoot: '.',
      platformProjectRoot: 'android',
      platform: 'android',
      modName: 'mainActivity',
      introspect: false,
    },
  });
  return modResults.contents;
}

test('replaces the intent before super.onCreate, where the Expo modules read it', async () => {
  expect(await applyPlugin(MAIN_ACTIVITY)).toMatch(/fun onCreate.*setIntent\(.*super\.onCreate/s);
});

test('changes nothing in a second prebuild', async () => {
  const contents = await applyPlugin(MAIN_ACTIVITY);
  expect(await applyPlugin(contents)).toBe(contents);
});

test('fails the prebuild when the activity has no onCreate', async () => {
  await expect(applyPlugin('class MainActivity : ReactActivity()')).rejects.toThrow(
    'Failed to match',
  );
});
