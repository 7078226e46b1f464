import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconTile, Text } from '../shared';

const CONSEQUENCES = {
  block: [
    ['eye-off-outline', 'moderation.block.hidden'],
    ['chatbubbles-outline', 'moderation.block.ended'],
    ['notifications-off-outline', 'moderation.block.silent'],
  ],
  unmatch: [
    ['chatbubbles-outline', 'moderation.unmatch.ended'],
    ['eye-off-outline', 'moderation.unmatch.hidden'],
    ['flag-outline', 'moderation.unmatch.reportable'],
  ],
} as const;

export function ConsequenceList({ action }: { action: keyof typeof CONSEQUENCES }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3.5">
      {CONSEQUENCES[action].map(([icon, key]) => (
        <View key={key} className="flex-row items-center gap-3">
          <IconTile icon={icon} size={36} />
          <Text variant="label" weight="medium" className="flex-1">
            {t(key)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
