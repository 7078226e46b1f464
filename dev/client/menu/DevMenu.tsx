import { Icon, IconButton, Text, useBottomInset, useTopInset } from '@nearlight/client/src/components/shared';
import { useState, type ComponentType } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import type { Fakes } from '../createDevServices';
import { useDevSettings } from '../devSettings';
import { AgeSignalSection } from './AgeSignalSection';
import { BillingSection } from './BillingSection';
import { InboxSection } from './InboxSection';
import { LocationSection } from './LocationSection';
import { MediaSection } from './MediaSection';
import { PushSection } from './PushSection';
import { PasskeySection } from './PasskeySection';
import type { DevMenuSectionProps } from './sectionProps';
import { TestLoginSection } from './TestLoginSection';
import { VerificationSection } from './VerificationSection';

const SECTIONS: ComponentType<DevMenuSectionProps>[] = [
  InboxSection,
  TestLoginSection,
  LocationSection,
  MediaSection,
  PushSection,
  BillingSection,
  VerificationSection,
  PasskeySection,
  AgeSignalSection,
];

export function DevMenu({ fakes }: { fakes: Fakes }) {
  const isMenuVisible = useDevSettings((settings) => settings.isMenuVisible);
  const [isOpen, setIsOpen] = useState(false);
  const paddingTop = useTopInset();
  const paddingBottom = useBottomInset();
  const closeMenu = () => setIsOpen(false);

  if (!isMenuVisible) return null;
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open the dev menu"
        hitSlop={{ left: 12 }}
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-1/2 h-12 w-5 items-center justify-center rounded-l-input bg-scrim/40"
      >
        <Icon name="construct" size={12} color="onHero" />
      </Pressable>
    );
  }
  return (
    <Modal aria-label="Dev menu" statusBarTranslucent navigationBarTranslucent onRequestClose={closeMenu}>
      <View className="flex-1 bg-background" style={{ paddingTop }}>
        <View className="flex-row items-center justify-between px-5 pb-3">
          <Text role="heading" variant="title">
            Dev menu
          </Text>
          <IconButton icon="close" label="Close the dev menu" onPress={closeMenu} />
        </View>
        <ScrollView>
          <View className="gap-3 px-5" style={{ paddingBottom }}>
            {SECTIONS.map((Section, index) => (
              <Section key={index} fakes={fakes} closeMenu={closeMenu} />
            ))}
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}
