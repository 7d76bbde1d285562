import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@features/app/appContext';
import { MapCreditRows } from '@features/common/map/MapCreditRows';
import { useGoBack } from '@features/navigation/useGoBack';
import { Section } from '@ui/components/Card';
import { IconTile } from '@ui/components/IconTile';
import { ListRow } from '@ui/components/ListRow';
import { MountainIllustration } from '@ui/components/MountainIllustration';
import { ScreenScrollView, StackScreen } from '@ui/components/Screen';
import { Text } from '@ui/components/Text';

const PRIVACY_TOPICS = [
  { key: 'device', icon: 'cellphone-lock' },
  { key: 'location', icon: 'crosshairs-gps' },
  { key: 'network', icon: 'map-outline' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { system } = useServices();
  return (
    <StackScreen title={t('about.title')} onBack={goBack}>
      <ScreenScrollView>
        <MountainIllustration height={150} />
        <View style={styles.identity}>
          <Text variant="headline">Senda</Text>
          <Text variant="secondary" color="textSecondary">
            {t('about.version', { version: system.appVersion })}
          </Text>
        </View>
        <Section title={t('about.privacy')}>
          {PRIVACY_TOPICS.map(({ key, icon }) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} tone="success" />}
              title={t(`about.${key}.title`)}
              subtitle={t(`about.${key}.message`)}
            />
          ))}
        </Section>
        <Section title={t('about.credits')}>
          <MapCreditRows />
          <ListRow title={t('about.sampleData.title')} subtitle={t('about.sampleData.message')} />
          <ListRow title={t('about.design.title')} subtitle={t('about.design.message')} />
        </Section>
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: 'center' } });
