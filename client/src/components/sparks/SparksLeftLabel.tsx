import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useIsSparkExplained } from '../../hooks/sparks/useIsSparkExplained';
import { useSparkBalance } from '../../hooks/sparks/useSparks';
import { openStore } from '../../navigation/openStore';
import { Icon, Text } from '../shared';

/**
 * The number of Sparks that the user can send now, from the allowance and the pack. Opens the Store.
 * It is absent until the user has been told what a Spark is.
 */
export function SparksLeftLabel() {
  const { t } = useTranslation();
  const balance = useSparkBalance();
  const isSparkExplained = useIsSparkExplained();
  if (balance === null || !isSparkExplained) return null;
  const count = balance.dailyRemaining === null ? null : balance.dailyRemaining + balance.packBalance;

  return (
    <Pressable
      role="button"
      aria-label={count === null ? t('sparks.balance.unlimitedLabel') : t('sparks.balance.leftLabel', { count })}
      accessibilityHint={t('sparks.balance.hint')}
      onPress={() => openStore(count === null ? undefined : 'sparks')}
      className="min-h-11 min-w-11 flex-row items-center justify-end gap-1 active:opacity-60"
    >
      <Icon name="flash" size={14} color="primary" />
      {count === null ? (
        <Icon name="infinite" size={20} color="primary" />
      ) : (
        <Text variant="caption" weight="bold" color="primary">
          {t('sparks.balance.left', { count })}
        </Text>
      )}
    </Pressable>
  );
}
