import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWaitingSparks } from '../../hooks/sparks/useSparks';
import { IconButton } from '../shared';

/** The header button that opens the inbox. */
export function SparksButton({ variant }: { variant?: 'muted' | 'onHero' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="flash-outline"
      label={t('sparks.title')}
      variant={variant}
      badgeCount={useWaitingSparks().length}
      onPress={() => navigation.navigate('Sparks')}
    />
  );
}
