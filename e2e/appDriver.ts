import type { Locator } from '@playwright/test';

import type { Language } from '@core/settings/settings';
import { createI18n } from '@i18n/createI18n';

import type { SimulationDriver } from './support/simulationDriver';
import type { TrackFile } from './trackFiles';

export type AppDriver = ReturnType<typeof createAppDriver>;

function escapeRegExp(text: string): string {
  // Accessible names are compared with their white space collapsed.
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
}

/** Operates the app by its translated labels, as a user would. */
export function createAppDriver(
  phone: Locator,
  simulation: SimulationDriver,
  language: Language = 'en',
) {
  const t = createI18n().getFixedT(language);
  const getText = (text: string | RegExp) => phone.getByText(text).filter({ visible: true }).last();
  // A sheet or dialog comes last in the document, above any control of the same name.
  const getControl = (name: string, role: Parameters<Locator['getByRole']>[0] = 'button') =>
    phone
      .getByRole(role, { name: new RegExp(`^${escapeRegExp(name)}`) })
      .filter({ visible: true })
      .last();
  const tap = (...parameters: Parameters<typeof getControl>) => getControl(...parameters).click();

  return {
    t,
    getText,
    getControl,
    tap,
    openTab: (tab: 'library' | 'map' | 'settings') => tap(t(`tabs.${tab}`), 'tab'),
    openTrack: (name: string) => tap(name),
    /** Taps the dimmed area above the open sheet or dialog. */
    async closeOverlay() {
      await getControl(t('common.close')).click({ position: { x: 20, y: 20 } });
      await phone.getByRole('dialog').waitFor({ state: 'detached' });
    },
    async waitForToastToHide() {
      await phone.getByRole('status').waitFor({ state: 'detached' });
    },
    async importFiles(files: TrackFile[]) {
      await tap(t('add.title'));
      await simulation.chooseFiles(files, () => tap(t('add.device.title')));
    },
    async dragChart(fromFraction: number, toFraction: number) {
      const chart = getControl(t('chart.label'), 'slider');
      await chart.scrollIntoViewIfNeeded();
      const { x, y, width, height } = (await chart.boundingBox())!;
      const { mouse } = phone.page();
      await mouse.move(x + width * fromFraction, y + height / 2);
      await mouse.down();
      await mouse.move(x + width * toFraction, y + height / 2, { steps: 5 });
      await mouse.up();
    },
  };
}
