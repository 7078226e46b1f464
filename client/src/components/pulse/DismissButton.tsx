import { DAY_MS, DISMISSAL_DURATION_MS, SECOND_MS, type ProfileCard } from '@nearlight/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../core/toastStore';
import { dismissUser, undoDismissal } from '../../services/pulse/dismissals';
import { IconButton } from '../shared';

const UNDO_DURATION_MS = 8 * SECOND_MS;

/** "Not for me", in a profile's footer. It leaves the profile and offers an undo. */
export function DismissButton({ card: { userId, displayName: name } }: { card: ProfileCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function dismissAndLeave() {
    // A second press during the transition would pop another screen.
    if (!navigation.isFocused()) return;
    dismissUser(userId);
    navigation.goBack();
    showToast(t('pulse.dismissal.done', { name, dayCount: DISMISSAL_DURATION_MS / DAY_MS }), {
      icon: 'eye-off-outline',
      durationMs: UNDO_DURATION_MS,
      action: { label: t('pulse.dismissal.undo'), onPress: () => undoDismissal(userId) },
    });
  }

  return <IconButton icon="close" size="large" label={t('pulse.dismissal.title')} onPress={dismissAndLeave} />;
}
