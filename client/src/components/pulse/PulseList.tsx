import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsPulseStale, usePulseSettings, type ScoredCard } from '../../hooks/pulse/usePulse';
import { useAction } from '../../hooks/shared/useAction';
import { useColors } from '../../hooks/shared/useColors';
import { updateLocation } from '../../services/pulse/locationTracking';
import { loadNextPage, refreshPulse } from '../../services/pulse/pulseFeed';
import { useLocationStore } from '../../stores/pulse/locationStore';
import { useTabBarInset } from '../shared';
import { PulseCard } from './PulseCard';
import { PulseListEnd } from './PulseListEnd';
import { PulseListHeader } from './PulseListHeader';

// A card that arrives above the others must not scroll the radar away.
const VISIBLE_CONTENT_POSITION = { disabled: true };

export function PulseList({ cards }: { cards: ScoredCard[] }) {
  const colors = useColors();
  const statusBarHeight = useSafeAreaInsets().top;
  const tabBarInset = useTabBarInset();
  const isStale = useIsPulseStale();
  const { filters } = usePulseSettings();
  const cell = useLocationStore((state) => state.cell);
  const pull = useAction(() => (cell === null ? updateLocation() : refreshPulse(cell, filters)));
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View className="flex-1">
      {/* Continues the hero above the list while iOS pulls it down. */}
      {!isScrolled && <View className={`absolute inset-x-0 top-0 bg-heroTop ${cards.length > 0 ? 'h-72' : 'h-36'}`} />}
      <FlashList
        testID="pulse-list"
        data={cards}
        extraData={isStale}
        keyExtractor={({ card }) => card.userId}
        renderItem={({ item }) => <PulseCard {...item} isOnline={item.card.online && !isStale} />}
        ListHeaderComponent={<PulseListHeader cards={cards} />}
        ListFooterComponent={<PulseListEnd hasCards={cards.length > 0} />}
        contentContainerStyle={{ paddingBottom: tabBarInset }}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        showsVerticalScrollIndicator={false}
        // The header renders the filter sheet. By default the list would capture its taps while the keyboard is open.
        keyboardShouldPersistTaps="handled"
        onEndReached={() => void loadNextPage()}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        refreshControl={
          <RefreshControl
            refreshing={pull.isPending}
            onRefresh={pull.run}
            tintColor={colors.onHero}
            colors={[colors.heroCore]}
            progressViewOffset={statusBarHeight}
          />
        }
      />
      {/* Keeps the light status bar legible above the cards. */}
      {isScrolled && (
        <View
          className="absolute inset-x-0 top-0 border-b border-onHero/10 bg-heroTop"
          style={{ height: statusBarHeight }}
        />
      )}
    </View>
  );
}
