import { intentionSchema, type Intention } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { INTENTION_ICONS } from '../../constants/profileIcons';
import { Card, ChoiceRow, IconTile } from '../shared';
import { toggleItem } from './toggleItem';

interface IntentionPickerProps {
  intentions: Intention[];
  onChange: (intentions: Intention[]) => void;
}

export function IntentionPicker({ intentions, onChange }: IntentionPickerProps) {
  const { t } = useTranslation();

  return (
    <View className="gap-3">
      {intentionSchema.options.map((intention) => {
        const isSelected = intentions.includes(intention);
        const icon = INTENTION_ICONS[intention];
        return (
          <Card key={intention} variant={isSelected ? 'selected' : 'raised'} hasPadding={false} className="py-1">
            <ChoiceRow
              role="checkbox"
              leading={<IconTile icon={isSelected ? icon : `${icon}-outline`} size={48} />}
              title={t(`profile.intentions.${intention}`)}
              subtitle={t(`profile.intentionDescriptions.${intention}`)}
              isSelected={isSelected}
              onPress={() => onChange(toggleItem(intentions, intention))}
            />
          </Card>
        );
      })}
    </View>
  );
}
