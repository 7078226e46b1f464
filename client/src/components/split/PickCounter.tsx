import { SPLIT_UNLOCK_PICK_COUNT } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Entrance, Icon, Text } from '../shared';

export function PickCounter({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-1">
      {Array.from({ length: SPLIT_UNLOCK_PICK_COUNT }, (_, index) =>
        index < count ? (
          <Entrance key={index} effect="pop">
            <Icon name="flash" size={18} color="primary" />
          </Entrance>
        ) : (
          <Icon key={index} name="flash-outline" size={18} color="borderStrong" />
        ),
      )}
      <Text variant="label" weight="bold" className="ml-1.5">
        {t('split.counter', { count, total: SPLIT_UNLOCK_PICK_COUNT })}
      </Text>
    </View>
  );
}
