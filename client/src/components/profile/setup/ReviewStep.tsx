import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { callApi } from '../../../core/callApi';
import { playHaptic } from '../../../core/haptics';
import { useAge } from '../../../hooks/account/useAge';
import { useUser } from '../../../hooks/account/useSession';
import { useAction } from '../../../hooks/shared/useAction';
import { useProfileSetupStore } from '../../../stores/profile/profileSetupStore';
import { LegalLink } from '../../account/LegalLink';
import { Avatar, Button, Card, ChoiceRow, FieldError, Note, Text } from '../../shared';
import { InterestTags } from '../traitTags';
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
    await callApi('saveProfile', { ...draft, acceptsTerms });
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
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Avatar user={{ userId, displayName }} size={56} />
          <Text variant="heading" className="flex-1">
            {t('pulse.nameAndAge', { name: displayName, age })}
          </Text>
        </View>
        {draft.bio.trim() !== '' && <Text numberOfLines={3}>{draft.bio.trim()}</Text>}
        <InterestTags interests={draft.interests} />
      </Card>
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
