import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useUser } from '../../../hooks/account/useSession';
import { useSetupTextStep } from '../../../hooks/profile/useSetupTextStep';
import { useProfileSetupStore } from '../../../stores/profile/profileSetupStore';
import { Button, Chip, ProfilePreview, SectionTitle, Text } from '../../shared';
import { BioField, NameField } from '../profileTextFields';
import { SetupStepScreen } from './SetupStepScreen';

const BIO_STARTER_IDS = ['sunday', 'topic', 'place'] as const;

export function NameStep() {
  const { t } = useTranslation();
  const { id: userId } = useUser();
  const interests = useProfileSetupStore(({ draft }) => draft.interests);
  const { text, changeText, errorText, isChecking, submitText } = useSetupTextStep('displayName');
  const displayName = text.trim() || t('profile.setup.name.placeholderName');

  return (
    <SetupStepScreen
      step="name"
      footer={
        <Button
          label={t('shared.continue')}
          isDisabled={text === ''}
          isLoading={isChecking}
          onPress={() => submitText(text)}
        />
      }
    >
      <NameField
        autoFocus
        enterKeyHint="next"
        value={text}
        error={errorText}
        onChangeText={changeText}
        onSubmitEditing={() => submitText(text)}
      />
      <ProfilePreview user={{ userId, displayName, interests }}>
        <Text variant="caption" color="textMuted" className="mb-1 text-center">
          {t('profile.setup.name.avatarBody')}
        </Text>
      </ProfilePreview>
    </SetupStepScreen>
  );
}

export function BioStep() {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const { text, changeText, errorText, isChecking, submitText } = useSetupTextStep('bio');
  const starters = BIO_STARTER_IDS.map((id) => t(`profile.setup.bio.starters.${id}`));
  const unusedStarters = starters.filter((starter) => !text.includes(starter));
  // A starter that the user did not continue is not part of the bio.
  const bio = text
    .split('\n')
    .filter((line) => !starters.includes(line.trim()))
    .join('\n')
    .trim();

  function appendStarter(starter: string) {
    changeText(`${bio}\n${starter} `.trimStart());
    inputRef.current?.focus();
  }

  return (
    <SetupStepScreen
      step="bio"
      footer={
        <Button
          label={t(bio === '' ? 'profile.setup.skip' : 'shared.continue')}
          variant={bio === '' ? 'secondary' : 'primary'}
          isLoading={isChecking}
          onPress={() => submitText(bio)}
        />
      }
    >
      <BioField ref={inputRef} value={text} error={errorText} onChangeText={changeText} />
      {unusedStarters.length > 0 && (
        <View className="items-start gap-2">
          <SectionTitle title={t('profile.setup.bio.startersTitle')} />
          {unusedStarters.map((starter) => (
            <Chip key={starter} role="button" icon="add" label={`${starter}…`} onPress={() => appendStarter(starter)} />
          ))}
        </View>
      )}
    </SetupStepScreen>
  );
}
