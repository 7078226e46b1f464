import { TEXT_LIMITS } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { MOMENT_ICON } from '../../constants/icons';
import { playHaptic } from '../../core/haptics';
import { showToast } from '../../core/toastStore';
import { usePaidSetting } from '../../hooks/billing/usePaidSetting';
import { useAction } from '../../hooks/shared/useAction';
import { postMomentDraft } from '../../services/moments/momentActions';
import { setMomentDraft, useMomentDraftStore } from '../../stores/moments/momentsStore';
import { useLocationStore } from '../../stores/pulse/locationStore';
import { Banner, Button, Sheet, TextField } from '../shared';

export function ComposerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const text = useMomentDraftStore((state) => state.momentText);
  const cell = useLocationStore((state) => state.cell);
  const locationProblem = useLocationStore((state) => state.problem);
  const isInvisible = usePaidSetting('invisible').value;
  const isLocating = cell === null && locationProblem === null;
  const post = useAction(async (currentCell: string) => {
    await postMomentDraft(currentCell);
    onClose();
    playHaptic('success');
    showToast(t('moments.composer.posted'), { icon: MOMENT_ICON });
  });

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('moments.composer.title')}
      footer={
        <Button
          icon={MOMENT_ICON}
          label={isLocating ? t('moments.composer.locating') : t('moments.composer.post')}
          isLoading={post.isPending || isLocating}
          isDisabled={text.trim() === '' || locationProblem !== null}
          onPress={() => cell !== null && post.run(cell)}
        />
      }
    >
      <TextField
        autoFocus
        multiline
        isLabelHidden
        textVariant="quote"
        label={t('moments.composer.label')}
        placeholder={t('moments.composer.placeholder')}
        hint={t('moments.composer.hint')}
        characterLimit={TEXT_LIMITS.moment.maximum}
        value={text}
        error={post.errorText}
        onChangeText={(newText) => {
          post.clearError();
          setMomentDraft(newText);
        }}
      />
      {locationProblem !== null && (
        <Banner
          icon="location-outline"
          title={t('moments.composer.noLocationTitle')}
          message={t('moments.composer.noLocationMessage')}
        />
      )}
      {isInvisible && (
        <Banner
          icon="eye-off-outline"
          title={t('moments.composer.invisibleTitle')}
          message={t('moments.composer.invisibleMessage')}
        />
      )}
    </Sheet>
  );
}
