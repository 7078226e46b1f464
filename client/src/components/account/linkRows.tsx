import { getLegalDocument, type LegalDocumentName } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LEGAL_ICONS } from '../../constants/legalIcons';
import { useLocale } from '../../hooks/shared/useLocale';
import { openSupportMail } from '../../services/account/openSupportMail';
import { getServices } from '../../services/services';
import { ListRow, type Tone } from '../shared';

interface LegalRowProps {
  name: LegalDocumentName;
  subtitle?: string;
  tone?: Tone;
}

export function LegalRow({ name, subtitle, tone = 'neutral' }: LegalRowProps) {
  const navigation = useNavigation();
  const { title } = getLegalDocument(name, useLocale(), getServices().config);
  return (
    <ListRow
      icon={LEGAL_ICONS[name]}
      tone={tone}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate('Legal', { name })}
    />
  );
}

export function HelpRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="help-buoy-outline"
      tone="info"
      title={t('account.help.title')}
      onPress={() => navigation.navigate('Help')}
    />
  );
}

export function ContactSupportRow() {
  const { t } = useTranslation();
  return <ListRow icon="mail-outline" title={t('account.contactSupport')} onPress={openSupportMail} />;
}
