import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import {
  getSetupSteps,
  moveSetupStep,
  useProfileSetupStore,
  type SetupStep,
} from '../../../stores/profile/profileSetupStore';
import { SignOutSheet } from '../../account/SignOutSheet';
import { BackButton, Button, IconButton } from '../../shared';

function StepProgress({ steps, stepIndex }: { steps: SetupStep[]; stepIndex: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('profile.setup.progress', { step: stepIndex + 1, stepCount: steps.length })}
      className="flex-1 flex-row gap-1.5"
    >
      {steps.map((step, index) => (
        <View key={step} className={`h-[5px] flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-border'}`} />
      ))}
    </View>
  );
}

/** Without `step` this is the age gate's header. Before the second step, the button leaves setup. */
export function SetupHeader({ step }: { step?: SetupStep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);
  const steps = getSetupSteps(useProfileSetupStore((state) => state.draft));
  const stepIndex = step === undefined ? null : steps.indexOf(step);
  const hasPreviousStep = stepIndex !== null && stepIndex > 0;

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !hasPreviousStep) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        moveSetupStep(-1);
        return true;
      });
      return () => subscription.remove();
    }, [hasPreviousStep]),
  );

  return (
    <View className="flex-row items-center gap-4 px-5 pb-3">
      {hasPreviousStep ? (
        <BackButton onPress={() => moveSetupStep(-1)} />
      ) : (
        <IconButton icon="close" label={t('profile.setup.leave')} onPress={() => setIsLeaving(true)} />
      )}
      {stepIndex !== null && <StepProgress steps={steps} stepIndex={stepIndex} />}
      <SignOutSheet isVisible={isLeaving} onClose={() => setIsLeaving(false)} message={t('profile.setup.leaveMessage')}>
        <Button
          label={t('account.deletion.title')}
          icon="trash-outline"
          variant="dangerSoft"
          size="small"
          className="self-start"
          onPress={() => {
            setIsLeaving(false);
            navigation.navigate('DeleteAccount');
          }}
        />
      </SignOutSheet>
    </View>
  );
}
