import { TEXT_LIMITS } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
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
  const isInvisible = usePaidSetting('invisible').value;
  const post = useAction(async (currentCell: string) => {
    await postMomentDraft(currentCell);
    onClose();
    playHaptic('success');
    showToast(t('moments.composer.posted'), { icon: 'sparkles' });
  });

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('moments.composer.title')}
      footer={
        <Button
          icon="sparkles"
          label={cell === null ? t('moments.composer.locating') : t('moments.composer.post')}
          isLoading={post.isPending || cell === null}
          isDisabled={text.trim() === ''}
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
