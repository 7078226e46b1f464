import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import { useIsPulseStale, usePulseQuery, type ScoredCard } from '../../hooks/pulse/usePulse';
import { useAction } from '../../hooks/shared/useAction';
import { useColors } from '../../hooks/shared/useColors';
import { navigationRef } from '../../navigation/navigationRef';
import { updateLocation } from '../../services/pulse/locationTracking';
import { pulseList } from '../../services/pulse/pulseList';
import { HiddenProfileBanner } from '../profile/HiddenProfileBanner';
import { ListNotice, useTabBarInset } from '../shared';
import { PulseCard } from './PulseCard';
import { PulseListEnd } from './PulseListEnd';
import { InvisibleNotice } from './PulseNotices';
import { PulseToolbar } from './PulseToolbar';
import { RadarHero } from './RadarHero';

type Row = 'toolbar' | 'notices' | ScoredCard;

/** The toolbar. FlatList counts its header as index 0. */
const STICKY_INDICES = [1];

export function PulseList({ cards }: { cards: ScoredCard[] }) {
  const colors = useColors();
  const tabBarInset = useTabBarInset();
  const isStale = useIsPulseStale();
  const query = usePulseQuery();
  const pull = useAction(() => (query === undefined ? updateLocation() : pulseList.refresh(query)));
  const [isScrolled, setIsScrolled] = useState(false);
  const rows = useMemo<Row[]>(() => ['toolbar', 'notices', ...cards], [cards]);
  const listRef = useRef<FlatList<Row>>(null);
  useScrollToTop(listRef);

  function renderRow({ item }: { item: Row }) {
    if (item === 'toolbar') return <PulseToolbar />;
    if (item !== 'notices') return <PulseCard {...item} isOnline={item.card.online && !isStale} />;
    return (
      <View className="pt-1">
        <HiddenProfileBanner onEdit={() => navigationRef.navigate('EditProfile')} className="mx-5 mb-3" />
        <InvisibleNotice />
        {cards.length > 0 && <ListNotice list={pulseList} className="mx-5 mb-3" />}
      </View>
    );
  }

  return (
    <View className="flex-1">
      {/* Continues the hero above the list while iOS pulls it down. */}
      {!isScrolled && <View className="absolute inset-x-0 top-0 h-36 bg-heroTop" />}
      <FlatList
        ref={listRef}
        testID="pulse-list"
        data={rows}
        windowSize={7}
        stickyHeaderIndices={STICKY_INDICES}
        // Android's default clips a sticky row by its original position.
        removeClippedSubviews={false}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.card.userId)}
        renderItem={renderRow}
        ListHeaderComponent={<RadarHero cards={cards} />}
        ListFooterComponent={<PulseListEnd cards={cards} />}
        contentContainerStyle={{ paddingBottom: tabBarInset }}
        showsVerticalScrollIndicator={false}
        // Rows render sheets. By default the list would capture their taps while the keyboard is open.
        keyboardShouldPersistTaps="handled"
        onEndReached={pulseList.loadMore}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        refreshControl={
          <RefreshControl
            refreshing={pull.isPending}
            onRefresh={pull.run}
            tintColor={colors.onHero}
            colors={[colors.heroCore]}
          />
        }
      />
    </View>
  );
}
