import { useTranslation } from 'react-i18next';

import { useSetting, useStores } from '@features/app/appContext';
import { Section } from '@ui/components/Card';
import { ListRow } from '@ui/components/ListRow';
import { SwitchRow } from '@ui/components/SwitchRow';

import { ThresholdSlider } from './ThresholdSlider';

export function AlertSettingsSection({ title }: { title?: string }) {
  const { t } = useTranslation();
  const { follow, toasts } = useStores();
  const [alertsEnabled, setAlertsEnabled] = useSetting('alertsEnabled');
  const [vibrate, setVibrate] = useSetting('vibrate');
  const [beep, setBeep] = useSetting('beep');

  function testAlert() {
    follow.getState().testAlert();
    toasts
      .getState()
      .showToast(
        vibrate || beep
          ? { kind: 'success', messageKey: 'alertTested' }
          : { kind: 'info', messageKey: 'alertSilent' },
      );
  }

  return (
    <Section title={title}>
      <SwitchRow
        icon="bell-outline"
        title={t('alerts.enabled')}
        isOn={alertsEnabled}
        onChange={setAlertsEnabled}
      />
      <ThresholdSlider />
      <SwitchRow
        icon="vibrate"
        title={t('alerts.vibration')}
        isOn={vibrate}
        onChange={setVibrate}
      />
      <SwitchRow icon="volume-high" title={t('alerts.beep')} isOn={beep} onChange={setBeep} />
      <ListRow icon="play-circle-outline" title={t('alerts.test')} hasChevron onPress={testAlert} />
    </Section>
  );
}
