import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Banner } from './Banner';
import { space, type Tone } from './theme';

function toastIn(tone: Tone) {
  return function ToneToast({ text1, text2, isVisible, onPress }: ToastConfigParams<unknown>) {
    if (!isVisible || !text1) return null;
    return (
      <Pressable
        testID="toast"
        tabIndex={-1}
        onPress={onPress}
        style={[styles.toast, tone === 'good' && styles.passive]}
      >
        <Banner tone={tone} message={text1} detail={text2} />
      </Pressable>
    );
  };
}

const config: ToastConfig = { success: toastIn('good'), info: toastIn('info'), error: toastIn('bad') };

export function Toasts() {
  return <Toast config={config} swipeable={false} topOffset={useSafeAreaInsets().top + space.xs} />;
}

const styles = StyleSheet.create({
  toast: { width: '98%', maxWidth: 440 },
  // A confirmation lets taps through to the header beneath it.
  passive: { pointerEvents: 'none' },
});
