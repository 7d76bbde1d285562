import { useTranslation } from 'react-i18next';

import { useServices } from '@features/app/appContext';
import { Icon } from '@ui/components/Icon';
import { ListRow } from '@ui/components/ListRow';

const CREDIT_URLS = [
  ['mapbox', 'https://www.mapbox.com/about/maps/'],
  ['openStreetMap', 'https://www.openstreetmap.org/copyright'],
  ['maxar', 'https://www.maxar.com/'],
  ['improve', 'https://www.mapbox.com/map-feedback/'],
] as const;

export function MapCreditRows() {
  const { t } = useTranslation();
  const { system } = useServices();
  return CREDIT_URLS.map(([key, url]) => (
    <ListRow
      key={key}
      role="link"
      title={t(`map.credits.${key}`)}
      trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
      onPress={() => system.openUrl(url)}
    />
  ));
}
