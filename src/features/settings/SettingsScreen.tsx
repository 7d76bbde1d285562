import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LANGUAGES, THEME_CHOICES, UNIT_SYSTEMS, type Language } from '@core/settings/settings';
import { useSetting } from '@features/app/appContext';
import { useProfileChoices } from '@features/common/useProfileChoices';
import { MapStyleSheet } from '@features/common/map/MapStyleSheet';
import { OfflineStorageSection } from '@features/offline/OfflineStorageSection';
import { Section } from '@ui/components/Card';
import { ListRow } from '@ui/components/ListRow';
import { ScreenScrollView, TabScreen } from '@ui/components/Screen';
import { SegmentedControl } from '@ui/components/SegmentedControl';
import { SwitchRow } from '@ui/components/SwitchRow';
import { spacing } from '@ui/tokens';

import { AlertSettingsSection } from './AlertSettingsSection';
import { ChoiceRow } from './ChoiceRow';

/** Each language is named in itself, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français', es: 'Español' };

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.settings')}>
      <ScreenScrollView>
        <AlertSettingsSection title={t('alerts.title')} />
        <AppearanceSection />
        <MapSection />
        <OfflineStorageSection />
        <Section title={t('settings.help')}>
          <ListRow
            icon="help-circle-outline"
            title={t('faq.title')}
            hasChevron
            onPress={() => router.navigate('/faq')}
          />
          <ListRow
            icon="shield-lock-outline"
            title={t('about.title')}
            hasChevron
            onPress={() => router.navigate('/about')}
          />
        </Section>
      </ScreenScrollView>
    </TabScreen>
  );
}

function AppearanceSection() {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting('theme');
  const [language, setLanguage] = useSetting('language');
  const [units, setUnits] = useSetting('units');
  return (
    <Section title={t('settings.appearance')}>
      <View style={styles.themeRow}>
        <SegmentedControl
          label={t('settings.theme')}
          choices={THEME_CHOICES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={theme}
          onChange={setTheme}
        />
      </View>
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={language}
        onChange={setLanguage}
      />
      <ChoiceRow
        icon="ruler"
        title={t('settings.units')}
        choices={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={units}
        onChange={setUnits}
      />
    </Section>
  );
}

function MapSection() {
  const { t } = useTranslation();
  const [mapStyleId] = useSetting('mapStyleId');
  const [defaultProfile, setDefaultProfile] = useSetting('defaultProfile');
  const [keepScreenOn, setKeepScreenOn] = useSetting('keepScreenOn');
  const [isStyleSheetOpen, setIsStyleSheetOpen] = useState(false);
  return (
    <>
      <Section title={t('tabs.map')}>
        <ListRow
          icon="layers-outline"
          title={t('settings.mapStyle')}
          value={t(`mapStyle.${mapStyleId}`)}
          hasChevron
          onPress={() => setIsStyleSheetOpen(true)}
        />
        <ChoiceRow
          icon="hiking"
          title={t('settings.defaultProfile')}
          choices={useProfileChoices()}
          value={defaultProfile}
          onChange={setDefaultProfile}
        />
        <SwitchRow
          icon="cellphone-screenshot"
          title={t('settings.keepScreenOn')}
          isOn={keepScreenOn}
          onChange={setKeepScreenOn}
        />
      </Section>
      {isStyleSheetOpen && <MapStyleSheet onClose={() => setIsStyleSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ themeRow: { padding: spacing.md } });
