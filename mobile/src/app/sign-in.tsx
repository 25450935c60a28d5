import { Image } from 'expo-image';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import logo from '../../assets/splash.png';
import { CredentialsForm } from '../components/account/CredentialsForm';
import { Screen } from '../components/chrome/Screen';
import { Segmented } from '../components/ui/Segmented';
import { Hint, Text } from '../components/ui/Text';
import { useWords } from '../i18n/use-words';
import { goBack } from '../lib/navigation';
import { useUserId } from '../stores/session';

/** Leads back to whatever needed an account or, with `then=explore`, to Explore. */
export default function SignIn(): ReactNode {
  const { t } = useWords();
  const [intent, setIntent] = useState<'signIn' | 'signUp'>('signIn');
  const { then } = useLocalSearchParams<{ then?: string }>();
  const signedIn = useUserId() !== undefined;
  useEffect(() => {
    if (signedIn && then === 'explore') router.dismissTo('/');
    else if (signedIn) goBack();
  }, [signedIn, then]);

  return (
    <Screen title={t(`auth.${intent}`)}>
      <View className="items-center gap-1 pb-2">
        <Image source={logo} accessibilityLabel="Saleta" style={{ width: 64, height: 64 }} />
        <Text variant="display">Saleta</Text>
        <Hint className="text-center">{t('auth.tagline')}</Hint>
      </View>
      <Segmented
        options={['signIn', 'signUp']}
        value={intent}
        labelOf={(option) => t(`auth.${option}`)}
        onChange={setIntent}
      />
      <CredentialsForm isNew={intent === 'signUp'} />
    </Screen>
  );
}
