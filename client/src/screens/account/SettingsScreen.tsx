import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { SETTINGS_SECTIONS } from '../../components/account/settingsSections';
import { RowGroup, ScrollScreen, StackHeader, Text } from '../../components/shared';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('account.settings.title')} />} contentClassName="gap-3 px-5">
      {SETTINGS_SECTIONS.map(({ id, rows }) => (
        <RowGroup key={id} title={t(`account.settings.sections.${id}`)}>
          {rows}
        </RowGroup>
      ))}
      <Text variant="footnote" color="textMuted" className="mt-3 text-center">
        {t('account.settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </ScrollScreen>
  );
}
