import type { Spark } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/shared/useAction';
import { acceptSpark } from '../../services/sparks/acceptSpark';
import { declineSpark } from '../../services/sparks/declineSpark';
import { Button, Text } from '../shared';

interface SparkAnswerButtonsProps {
  spark: Spark;
  size?: 'small' | 'large';
  /** Follows the buttons, in their row if it fits. */
  caption?: string;
}

export function SparkAnswerButtons({ spark, size = 'small', caption }: SparkAnswerButtonsProps) {
  const { t } = useTranslation();
  const accept = useAction(() => acceptSpark(spark));

  return (
    <View className="mt-0.5 flex-row flex-wrap items-center gap-2">
      <Button
        label={t('sparks.action.accept')}
        size={size}
        isLoading={accept.isPending}
        className="grow-[3]"
        onPress={accept.run}
      />
      <Button
        label={t('sparks.action.decline')}
        size={size}
        variant="secondary"
        isDisabled={accept.isPending}
        className="grow"
        onPress={() => declineSpark(spark)}
      />
      {caption !== undefined && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </View>
  );
}
