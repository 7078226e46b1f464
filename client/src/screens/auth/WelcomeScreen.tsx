import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { LegalLink } from '../../components/account/LegalLink';
import { PasskeySignInButton } from '../../components/auth/PasskeySignInButton';
import { WelcomeRadar } from '../../components/auth/WelcomeRadar';
import {
  Button,
  Entrance,
  HeroBackground,
  LightStatusBar,
  Text,
  useBottomBarLayout,
  useBottomInset,
  useTopInset,
} from '../../components/shared';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import type { ScreenProps } from '../../navigation/routes';
import { usePendingSignInStore } from '../../stores/auth/pendingSignInStore';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const paddingTop = useTopInset();
  const paddingBottom = useBottomInset();
  const handleLayout = useBottomBarLayout();
  const { isSmallPhone } = useWindowSize();

  // Returns to the code screen if the app was ended there.
  useEffect(() => {
    const { pendingSignIn } = usePendingSignInStore.getState();
    if (pendingSignIn === null || !navigation.isFocused()) return;
    navigation.navigate('SignInEmail');
    navigation.navigate('SignInCode', { email: pendingSignIn.email });
  }, [navigation]);

  return (
    <View className="flex-1 bg-hero">
      <LightStatusBar />
      <HeroBackground glowPosition={0.36} />
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        <View className="grow px-6" style={{ paddingTop }}>
          <WelcomeRadar />
          <View onLayout={handleLayout} style={{ paddingBottom }}>
            <Entrance>
              <View className="gap-2">
                <Text variant="overline" color="heroAccent">
                  {t('auth.welcome.appName')}
                </Text>
                <Text
                  role="heading"
                  variant={isSmallPhone ? 'display' : 'hero'}
                  color="onHero"
                  maxFontSizeMultiplier={isSmallPhone ? 1 : 1.1}
                >
                  {t('auth.welcome.title')}
                </Text>
                <Text color="onHeroMuted">{t('auth.welcome.body')}</Text>
              </View>
            </Entrance>
            <View className={`gap-3 ${isSmallPhone ? 'mt-4' : 'mt-8'}`}>
              <Button
                label={t('auth.welcome.continueWithEmail')}
                icon="mail-outline"
                variant="onHero"
                onPress={() => navigation.navigate('SignInEmail')}
              />
              <PasskeySignInButton />
            </View>
            <View className="mt-2 flex-row flex-wrap items-center justify-center gap-x-3">
              <Text variant="footnote" color="onHeroMuted">
                {t('auth.welcome.adultsOnly')}
              </Text>
              <View className="flex-row gap-3">
                <LegalLink name="terms" label={t('auth.welcome.terms')} color="onHeroMuted" />
                <LegalLink name="privacy" label={t('auth.welcome.privacy')} color="onHeroMuted" />
              </View>
            </View>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
