import { useTranslation } from 'react-i18next';

import { PROFILES, type Profile } from '@core/track/track';
import type { Choice } from '@ui/components/SegmentedControl';

import { PROFILE_ICONS } from './icons';

export function useProfileChoices(): Choice<Profile>[] {
  const { t } = useTranslation();
  return PROFILES.map((profile) => ({
    value: profile,
    label: t(`profile.${profile}`),
    icon: PROFILE_ICONS[profile],
  }));
}
