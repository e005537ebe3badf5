import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServerAddressScreen, SignInScreen } from '../features/accounts';
import { useLanguage, useServer, useSession } from '../platform';
import { watchNetwork } from '../platform/api/watchNetwork';
import { QuestionHost, SIGN_FONT, ThemeProvider, Toasts, useColors } from '../ui';
import { deferred } from './deferred';

const SignedIn = deferred(() => import('./SignedIn'));

function Gate() {
  const server = useServer(({ address }) => address);
  const token = useSession(({ session }) => session?.token);
  useEffect(() => (server ? watchNetwork(server) : undefined), [server]);
  if (!server) return <ServerAddressScreen />;
  return token ? <SignedIn key={token} /> : <SignInScreen />;
}

export function App() {
  const colors = useColors();
  const language = useLanguage();
  const [fontLoaded, fontError] = useFonts({ [SIGN_FONT]: BarlowSemiCondensed_600SemiBold });
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  // A browser swaps the face in when it arrives. A phone does not.
  if (Platform.OS !== 'web' && !fontLoaded && !fontError) return null;
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <StatusBar style="light" />
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.ground }}>
          <Gate />
        </KeyboardAvoidingView>
        <QuestionHost />
        <Toasts />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
