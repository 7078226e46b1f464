import { useState } from 'react';
import { RefreshControl, View, FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsPulseStale, type ScoredCard, usePulseQuery } from '../../hooks/pulse/usePulse';
import { useAction } from '../../hooks/shared/useAction';
import { useColors } from '../../hooks/shared/useColors';
import { updateLocation } from '../../services/pulse/locationTracking';
import { pulseList } from '../../services/pulse/pulseList';
import { useTabBarInset } from '../shared';
import { PulseCard } from './PulseCard';
import { PulseListEnd } from './PulseListEnd';
import { PulseListHeader } from './PulseListHeader';

export function PulseList({ cards }: { cards: ScoredCard[] }) {
  const colors = useColors();
  const statusBarHeight = useSafeAreaInsets().top;
  const tabBarInset = useTabBarInset();
  const isStale = useIsPulseStale();
  const query = usePulseQuery();
  const pull = useAction(() => (query === undefined ? updateLocation() : pulseList.refresh(query)));
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View className="flex-1">
      {/* Continues the hero above the list while iOS pulls it down. */}
      {!isScrolled && <View className={`absolute inset-x-0 top-0 bg-heroTop ${cards.length > 0 ? 'h-72' : 'h-36'}`} />}
      <FlatList
        windowSize={7}
        testID="pulse-list"
        data={cards}
        extraData={isStale}
        keyExtractor={({ card }) => card.userId}
        renderItem={({ item }) => <PulseCard {...item} isOnline={item.card.online && !isStale} />}
        ListHeaderComponent={<PulseListHeader cards={cards} />}
        ListFooterComponent={<PulseListEnd hasCards={cards.length > 0} />}
        contentContainerStyle={{ paddingBottom: tabBarInset }}
        showsVerticalScrollIndicator={false}
        // The header renders the filter sheet. By default the list would capture its taps while the keyboard is open.
        keyboardShouldPersistTaps="handled"
        onEndReached={pulseList.loadMore}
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
