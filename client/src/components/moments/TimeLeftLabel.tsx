import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nearlight/common';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNowSelector } from '../../hooks/shared/useNow';
import { countDays } from '../../locales/format';
import { Icon, Text } from '../shared';

function formatTimeLeft(t: TFunction, remainingMs: number): string {
  if (remainingMs >= DAY_MS) return t('moments.timeLeft.days', { count: countDays(remainingMs) });
  if (remainingMs >= HOUR_MS) return t('moments.timeLeft.hours', { count: Math.floor(remainingMs / HOUR_MS) });
  return t('moments.timeLeft.minutes', { count: Math.max(1, Math.floor(remainingMs / MINUTE_MS)) });
}

export function TimeLeftLabel({ expiresAt }: { expiresAt: number }) {
  const { t } = useTranslation();
  const label = useNowSelector((now) => formatTimeLeft(t, expiresAt - now));
  const color = useNowSelector((now) => (expiresAt - now < DAY_MS ? 'warning' : 'textMuted'));

  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name="time-outline" size={16} color={color} />
      <Text variant="caption" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
