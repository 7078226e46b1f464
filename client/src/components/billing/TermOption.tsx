import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { playHaptic } from '../../core/haptics';
import { formatPrice } from '../../locales/format';
import { Text } from '../shared';
import type { PlanOffer } from './planOffers';

interface TermOptionProps {
  offer: PlanOffer;
  isSelected: boolean;
  badge: string | null;
  /** Lays the option out as a row, where three columns would not fit. */
  isRow: boolean;
  onSelect: () => void;
}

export function TermOption({ offer, isSelected, badge, isRow, onSelect }: TermOptionProps) {
  const { t } = useTranslation();
  const term = t('billing.term', { count: offer.monthCount });
  const price = formatPrice(offer.monthlyPrice, offer.currencyCode);
  const monthlyPrice = t('billing.monthlyPrice', { price });

  function handlePress() {
    playHaptic('selection');
    onSelect();
  }

  const termText = (
    <Text variant="caption" color="onHeroMuted">
      {term}
    </Text>
  );
  const priceText = (
    <Text variant="strong" color="onHero" numberOfLines={1} adjustsFontSizeToFit style={{ fontSize: 18 }}>
      {offer.displayPrice}
    </Text>
  );
  const monthlyPriceText = (
    <Text variant="footnote" color="onHeroMuted" className={isRow ? '' : 'text-center'}>
      {isRow ? monthlyPrice : t('billing.shortMonthlyPrice', { price })}
    </Text>
  );

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[term, offer.displayPrice, monthlyPrice, badge].filter(Boolean).join(', ')}
      onPress={handlePress}
      className={`items-center rounded-button border-2 active:opacity-70 ${isRow ? 'flex-row gap-3 px-3 py-2.5' : 'min-w-[31%] grow pb-2.5 pt-3.5'} ${isSelected ? 'border-heroPremium bg-heroPremium/15' : 'border-transparent bg-onHero/10'}`}
    >
      {badge !== null && (
        <View className={`absolute -top-3 rounded-full bg-heroPremium px-2.5 py-0.5 ${isRow ? 'right-3' : ''}`}>
          <Text variant="footnote" weight="bold" color="onPremium" maxFontSizeMultiplier={1.1}>
            {badge}
          </Text>
        </View>
      )}
      {isRow ? (
        <>
          <View className="flex-1">
            {termText}
            {monthlyPriceText}
          </View>
          {priceText}
        </>
      ) : (
        <>
          {termText}
          {priceText}
          {monthlyPriceText}
        </>
      )}
    </Pressable>
  );
}
