import { DAILY_SPARK_ALLOWANCES, GOLD_FRAME_MINIMUM_SCORE, type PaidTier } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { StoreFeature } from '../../navigation/routes';
import { Icon, Text } from '../shared';

export const PLAN_BENEFITS = {
  plus: [
    { name: 'dailySparks', icon: 'flash-outline', features: ['sparks'] },
    { name: 'filters', icon: 'options-outline', features: ['advancedFilters'] },
    { name: 'verifiedFilter', icon: 'shield-checkmark-outline', features: [] },
    { name: 'colours', icon: 'color-palette-outline', features: ['profileColour'] },
    { name: 'goldFrame', icon: 'ribbon-outline', features: ['goldFrame'] },
  ],
  pro: [
    { name: 'unlimitedSparks', icon: 'infinite', features: ['sparks', 'unlimitedSparks'] },
    { name: 'invisible', icon: 'eye-off-outline', features: ['invisible', 'appearOffline'] },
    { name: 'voice', icon: 'mic-outline', features: ['voiceMessages'] },
    { name: 'readReceipts', icon: 'checkmark-done', features: ['readReceipts'] },
    { name: 'images', icon: 'image-outline', features: ['lastingImages'] },
    { name: 'verifiedOnly', icon: 'shield-checkmark-outline', features: ['verifiedOnlySparks'] },
    { name: 'everythingInPlus', icon: 'add', features: ['advancedFilters', 'profileColour', 'goldFrame'] },
  ],
} as const satisfies Record<PaidTier, { name: string; icon: IconName; features: StoreFeature[] }[]>;

const TEXT_VALUES = { sparkCount: DAILY_SPARK_ALLOWANCES.plus, score: GOLD_FRAME_MINIMUM_SCORE };

/** What `tier` includes, for a hero background. The row that covers `feature` is highlighted. */
export function PlanBenefits({ tier, feature }: { tier: PaidTier; feature?: StoreFeature }) {
  const { t } = useTranslation();

  return (
    <View className="-mx-2">
      {PLAN_BENEFITS[tier].map(({ name, icon, features }) => {
        const isHighlighted = features.some((candidate) => candidate === feature);
        return (
          <View
            key={name}
            className={`flex-row items-center gap-2.5 rounded-input px-2 py-1 ${isHighlighted ? 'bg-heroPremium/15' : ''}`}
          >
            <Icon name={icon} size={18} color="heroPremium" />
            <Text
              variant="label"
              weight={isHighlighted ? 'bold' : 'medium'}
              color={isHighlighted ? 'heroPremium' : 'onHero'}
              className="flex-1"
            >
              {t(`billing.benefits.${name}`, TEXT_VALUES)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
