import Toast from 'react-native-toast-message';

const show =
  (type: string, visibilityTime: number) =>
  (message: string, options: { detail?: string; onPress?: () => void } = {}) =>
    Toast.show({
      type,
      visibilityTime,
      text1: message,
      text2: options.detail,
      onPress() {
        Toast.hide();
        options.onPress?.();
      },
    });

export const toast = { success: show('success', 3_000), info: show('info', 5_000), error: show('error', 7_000) };
