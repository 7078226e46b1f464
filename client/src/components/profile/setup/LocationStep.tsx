import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { subscribeToResume } from '../../../core/deviceStore';
import { getErrorText } from '../../../core/errorText';
import { logError } from '../../../core/logError';
import { useAction } from '../../../hooks/shared/useAction';
import { useWindowSize } from '../../../hooks/shared/useWindowSize';
import { requestLocationAccess } from '../../../services/pulse/locationTracking';
import { getServices } from '../../../services/services';
import { moveSetupStep, useProfileSetupStore } from '../../../stores/profile/profileSetupStore';
import { Banner, Button, FieldError, Illustration, ListRow, RowGroup } from '../../shared';
import { SetupStepScreen } from './SetupStepScreen';

const PRIVACY_FACTS = [
  { id: 'device', icon: 'phone-portrait-outline' },
  { id: 'band', icon: 'radio-outline' },
  { id: 'foreground', icon: 'moon-outline' },
] as const;

async function continueIfGranted(): Promise<void> {
  const permission = await getServices().locationSource.getPermission();
  if (permission === 'granted' && useProfileSetupStore.getState().step === 'location') moveSetupStep(1);
}

export function LocationStep() {
  const { t } = useTranslation();
  const isCompact = useWindowSize().isShort;
  const [isDenied, setIsDenied] = useState(false);
  const request = useAction(async () => {
    if ((await requestLocationAccess()) === 'granted') moveSetupStep(1);
    else setIsDenied(true);
  });

  // The user returns from the system's settings.
  useEffect(() => {
    if (!isDenied) return;
    return subscribeToResume(() => {
      continueIfGranted().catch((error: unknown) => logError('The location permission could not be read.', error));
    });
  }, [isDenied]);

  return (
    <SetupStepScreen
      step="location"
      footer={
        <>
          {request.error ? <FieldError message={getErrorText(request.error)} /> : null}
          {/* App Review guideline 5.1.1(iv): the only way past this screen is the system prompt. */}
          {isDenied || request.error ? (
            <>
              <Button
                label={t('pulse.location.openSettings')}
                icon="settings-outline"
                onPress={() => void Linking.openSettings()}
              />
              <Button
                label={t('profile.setup.location.skip')}
                variant="ghost"
                size="small"
                onPress={() => moveSetupStep(1)}
              />
            </>
          ) : (
            <Button label={t('shared.continue')} isLoading={request.isPending} onPress={request.run} />
          )}
        </>
      }
    >
      {isDenied && (
        <Banner
          icon="lock-closed-outline"
          title={t('pulse.location.permissionDenied.title')}
          message={t('profile.setup.location.denied')}
        />
      )}
      {!isDenied && !isCompact && (
        <View className="items-center">
          <Illustration name="location" width={190} />
        </View>
      )}
      <RowGroup>
        {PRIVACY_FACTS.map(({ id, icon }) => (
          <ListRow key={id} icon={icon} tone="info" title={t(`profile.setup.location.facts.${id}`)} />
        ))}
      </RowGroup>
    </SetupStepScreen>
  );
}
