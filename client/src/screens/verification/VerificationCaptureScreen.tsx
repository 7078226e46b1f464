import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  FontScaleLimit,
  HeroBackground,
  Icon,
  IconButton,
  LightStatusBar,
  Screen,
  ScrollScreen,
  StackHeader,
  Text,
  useBottomInset,
} from '../../components/shared';
import { CaptureProblemState } from '../../components/verification/CaptureProblemState';
import { CaptureRing } from '../../components/verification/CaptureRing';
import { HeadFigure } from '../../components/verification/HeadFigure';
import { ShutterButton } from '../../components/verification/ShutterButton';
import { useIosAnnouncement } from '../../hooks/shared/useIosAnnouncement';
import { useSelfieCapture } from '../../hooks/verification/useSelfieCapture';
import type { ScreenProps } from '../../navigation/routes';
import { getServices } from '../../services/services';

export function VerificationCaptureScreen({ navigation }: ScreenProps<'VerificationCapture'>) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { width, height } = useWindowDimensions();
  const { capture, pose, problem, isCameraReady, shutter, previewProps, restartCapture } = useSelfieCapture(() =>
    navigation.popTo('Verification'),
  );
  const isDepthMethod = capture?.challenge.method === 'depth';
  const step = pose ?? (isDepthMethod ? 'depth' : 'waiting');
  useIosAnnouncement(step === 'waiting' ? null : t(`verification.capture.${step}.title`));

  if (problem !== null) {
    return (
      <ScrollScreen header={<StackHeader title={t('verification.title')} />}>
        <CaptureProblemState problem={problem} onRetry={restartCapture} />
      </ScrollScreen>
    );
  }

  const { Preview } = getServices().selfieCamera;
  const stepCount = (capture?.challenge.poses.length ?? 0) + (isDepthMethod ? 1 : 0);
  const stepIndex = capture?.frames.length ?? 0;
  const ringSize = Math.min(width - 40, height * 0.42);

  const header = (
    <View className="flex-row items-center px-5 pb-2">
      <IconButton icon="close" variant="onHero" label={t('shared.close')} onPress={navigation.goBack} />
      <Text variant="overline" color="heroAccent" className="mr-11 flex-1 text-center">
        {step !== 'waiting' && t('verification.capture.step', { number: stepIndex + 1, count: stepCount })}
      </Text>
    </View>
  );

  return (
    <Screen backdrop={<HeroBackground glowPosition={0.35} />} header={header}>
      <LightStatusBar />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View className="grow items-center justify-evenly gap-2 px-5">
          <CaptureRing size={ringSize} progress={stepCount === 0 ? 0 : stepIndex / stepCount}>
            {/* The depth scan needs exclusive access to the front camera, so that step unmounts the preview. */}
            {pose !== null && <Preview {...previewProps} />}
            {step === 'depth' && <HeadFigure pose="front" size={ringSize * 0.56} color="heroAccent" />}
          </CaptureRing>
          {/* The user reads this while posing, and cannot scroll. */}
          <FontScaleLimit>
            <View aria-live="polite" className="min-h-24 items-center gap-1.5">
              <View className="flex-row items-center gap-3">
                {step === 'left' && <Icon name="arrow-back-circle" size={32} color="heroAccent" />}
                <Text role="heading" variant="title" color="onHero" className="shrink text-center">
                  {t(`verification.capture.${step}.title`)}
                </Text>
                {step === 'right' && <Icon name="arrow-forward-circle" size={32} color="heroAccent" />}
              </View>
              <Text color="onHeroMuted" className="max-w-[290px] text-center">
                {t(`verification.capture.${step}.message`)}
              </Text>
            </View>
          </FontScaleLimit>
        </View>
      </ScrollView>
      <View className="flex-row items-center justify-center gap-7 pt-2" style={{ paddingBottom: bottomInset + 8 }}>
        <View className="w-14">{pose !== null && <HeadFigure pose={pose} size={56} color="onHeroMuted" />}</View>
        <ShutterButton
          label={t(step === 'depth' ? 'verification.capture.scan' : 'verification.capture.shutter')}
          isBusy={shutter.isPending || !isCameraReady || step === 'waiting'}
          onPress={shutter.run}
        />
        <View className="w-14 items-center">
          {stepIndex > 0 && (
            <IconButton
              icon="refresh"
              variant="onHero"
              label={t('verification.capture.restart')}
              isDisabled={shutter.isPending}
              onPress={restartCapture}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}
