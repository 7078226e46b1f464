import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { Card, Icon, IconTile, Text } from '../shared';

const TIPS = [
  { name: 'light', icon: 'sunny-outline' },
  { name: 'distance', icon: 'phone-portrait-outline' },
  { name: 'still', icon: 'hand-left-outline' },
] as const;

/** Three columns, or three short lines where columns would not fit. */
export function VerificationTips() {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();

  return (
    <Card className={isNarrow ? 'gap-1.5' : 'flex-row gap-2'}>
      {TIPS.map(({ name, icon }) => (
        <View key={name} className={`items-center ${isNarrow ? 'flex-row gap-2.5' : 'flex-1 gap-2'}`}>
          {isNarrow ? <Icon name={icon} size={20} color="primary" /> : <IconTile icon={icon} size={40} />}
          <Text variant="caption" weight="semibold" className={isNarrow ? 'flex-1' : 'text-center'}>
            {t(`verification.tips.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
