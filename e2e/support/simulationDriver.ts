import { expect, type FileChooser, type Page } from '@playwright/test';

import {
  CHOICES,
  TOGGLE_LABELS,
  type ChoiceName,
  type ToggleName,
} from '@dev/controls/conditionLabels';

type Files = Parameters<FileChooser['setFiles']>[0];
type ChoiceValue<Name extends ChoiceName> = (typeof CHOICES)[Name]['options'][number];

export type SimulationDriver = ReturnType<typeof createSimulationDriver>;

/** Operates the simulation controls beside the phone frame. */
export function createSimulationDriver(page: Page) {
  const controls = page.getByRole('complementary', { name: 'Simulation' });
  const lockScreen = page.getByRole('region', { name: 'Lock screen' });
  const getField = (label: string) => controls.getByLabel(label, { exact: true });
  const clickButton = (name: string) => controls.getByRole('button', { name, exact: true }).click();

  async function setChoice<Name extends ChoiceName>(name: Name, value: ChoiceValue<Name>) {
    await getField(CHOICES[name].label).selectOption(String(value));
  }

  /** Runs `openChooser` and answers the file chooser that it opens. */
  async function chooseFiles(files: Files, openChooser: () => Promise<void>) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
    await fileChooser.setFiles(files);
  }

  async function clickAndWaitForLoad(buttonName: string) {
    await Promise.all([page.waitForEvent('load'), clickButton(buttonName)]);
    await controls.waitFor();
  }

  return {
    vibrationCount: getField('Vibrations'),
    beepCount: getField('Beeps'),
    /** Visible only while the app is in the background. */
    notifications: lockScreen.getByRole('article', { name: 'Notification' }),

    setChoice,
    chooseFiles,
    setToggle: (name: ToggleName, isOn: boolean) => getField(TOGGLE_LABELS[name]).setChecked(isOn),
    setAppInBackground: (isInBackground: boolean) =>
      getField('App in the background').setChecked(isInBackground),
    async grantPermissions() {
      await setChoice('foregroundLocation', 'granted');
      await setChoice('backgroundLocation', 'granted');
      await setChoice('notifications', 'granted');
    },
    jumpToPercent: (percent: number) => getField('Position on the track (%)').fill(String(percent)),
    async leaveTrack(distanceM: number) {
      await getField('Distance to leave by (m)').fill(String(distanceM));
      await clickButton('Leave the track');
    },
    returnToTrack: () => clickButton('Return'),
    receiveFiles: (files: Files) => chooseFiles(files, () => clickButton('Receive a file')),
    storeDamagedTrack: () => clickAndWaitForLoad('Store a damaged track'),
    restartApp: () => clickAndWaitForLoad('Restart the app'),

    /** Waits until a map is visible and every visible map has drawn its tiles. */
    async waitForMaps() {
      const maps = page.getByTestId('map-view').filter({ visible: true });
      await maps.first().waitFor();
      await expect(maps.and(page.locator(':not([aria-busy="false"])'))).toHaveCount(0);
    },
  };
}
