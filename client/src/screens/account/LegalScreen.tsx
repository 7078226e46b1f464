import { getLegalDocument, type LegalSection } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, HeroBackground, Icon, ScrollScreen, StackHeader, Text } from '../../components/shared';
import { LEGAL_ICONS } from '../../constants/legalIcons';
import { useLocale } from '../../hooks/shared/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { openSupportMail } from '../../services/account/openSupportMail';
import { getServices } from '../../services/services';

function Section({ heading, paragraphs = [], bullets = [] }: LegalSection) {
  return (
    <View className="gap-2.5">
      <Text role="heading" variant="heading">
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable color="textMuted">
          {paragraph}
        </Text>
      ))}
      {bullets.map((bullet) => (
        <View key={bullet} className="flex-row gap-3">
          <View className="mt-2 h-1.5 w-1.5 rounded-full bg-primary" />
          <Text selectable color="textMuted" className="flex-1">
            {bullet}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { name } = route.params;
  const { title, summary, sections } = getLegalDocument(name, useLocale(), getServices().config);

  return (
    <ScrollScreen header={<StackHeader title={title} />} contentClassName="gap-6 px-5 pt-2">
      <View className="gap-3 overflow-hidden rounded-card border border-onHero/10 p-5">
        <HeroBackground />
        <Icon name={LEGAL_ICONS[name]} size={26} color="heroAccent" />
        <Text variant="quote" color="onHero">
          {summary}
        </Text>
      </View>
      {sections.map((section) => (
        <Section key={section.heading} {...section} />
      ))}
      <Button label={t('account.contactSupport')} icon="mail-outline" variant="secondary" onPress={openSupportMail} />
    </ScrollScreen>
  );
}
