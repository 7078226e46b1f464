import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { FontScaleLimit, HeroBackground, LargeHeader, useTopInset } from '../shared';
import { SparksButton } from '../sparks/SparksButton';

/** The dark top of the Pulse tab, below the status bar: the header, and the radar when it is given as a child. */
export function PulseHero({ subtitle, children }: { subtitle: string; children?: ReactNode }) {
  const { t } = useTranslation();
  const paddingTop = useTopInset() - useSafeAreaInsets().top;

  // The outer background hides PulseList's dark backdrop behind the rounded corners.
  return (
    <View className="bg-background">
      <View className="overflow-hidden rounded-b-[28px] border-b border-border" style={{ paddingTop }}>
        <HeroBackground glowPosition={children ? 1 : 1.6} />
        <View className={`z-10 ${children ? '-mb-1.5' : 'mb-2'}`}>
          <FontScaleLimit>
            <LargeHeader
              isOnHero
              title={t('core.tabs.Pulse')}
              subtitle={subtitle}
              actions={
                <>
                  <SparksButton variant="onHero" />
                  <NotificationsButton variant="onHero" />
                </>
              }
            />
          </FontScaleLimit>
        </View>
        {children}
      </View>
    </View>
  );
}
