import { hasDatingIntention } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { playHaptic } from '../../../core/haptics';
import { useAge } from '../../../hooks/account/useAge';
import { useUser } from '../../../hooks/account/useSession';
import { useAction } from '../../../hooks/shared/useAction';
import { saveProfile } from '../../../services/profile/profileRequests';
import { useProfileSetupStore } from '../../../stores/profile/profileSetupStore';
import { LegalLink } from '../../account/LegalLink';
import { Button, Card, ChoiceRow, FieldError, Note, ProfilePreview, Text } from '../../shared';
import { SetupStepScreen } from './SetupStepScreen';

const HOUSE_RULES = [
  { id: 'honesty', icon: 'person-circle-outline' },
  { id: 'kindness', icon: 'heart-outline' },
  { id: 'safety', icon: 'flag-outline' },
] as const;

/** Saving activates the account, upon which the navigator leaves setup. */
export function ReviewStep() {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const age = useAge();
  const draft = useProfileSetupStore((state) => state.draft);
  const [acceptsTerms, setAcceptsTerms] = useState(false);
  const save = useAction(async () => {
    const { gender, datingGenders, ...fields } = draft;
    await saveProfile({ ...fields, ...(hasDatingIntention(draft) && { gender, datingGenders }), acceptsTerms });
    playHaptic('success');
  });
  const displayName = draft.displayName.trim();

  return (
    <SetupStepScreen
      step="review"
      footer={
        <>
          {save.errorText !== null && <FieldError message={save.errorText} />}
          <Card variant={acceptsTerms ? 'selected' : 'muted'} hasPadding={false}>
            <ChoiceRow
              role="checkbox"
              title={t('profile.setup.review.accept')}
              isSelected={acceptsTerms}
              onPress={() => setAcceptsTerms(!acceptsTerms)}
            />
          </Card>
          <Button
            label={t('profile.setup.review.finish')}
            isDisabled={!acceptsTerms}
            isLoading={save.isPending}
            onPress={save.run}
          />
        </>
      }
    >
      <ProfilePreview user={{ userId, displayName, age, interests: draft.interests }}>
        {draft.bio.trim() !== '' && (
          <Text variant="excerpt" numberOfLines={3} className="my-1 text-center">
            {draft.bio.trim()}
          </Text>
        )}
      </ProfilePreview>
      <View className="gap-2.5 px-1">
        {HOUSE_RULES.map(({ id, icon }) => (
          <Note key={id} icon={icon} text={t(`profile.setup.review.rules.${id}`)} />
        ))}
        <View className="flex-row flex-wrap gap-x-4 pl-6">
          <LegalLink name="terms" label={t('profile.setup.review.readTerms')} />
          <LegalLink name="privacy" label={t('profile.setup.review.readPrivacy')} />
        </View>
      </View>
    </SetupStepScreen>
  );
}
