import Toast, { type ToastShowParams } from 'react-native-toast-message';

let latest: { params: ToastShowParams; until: number } | undefined;

const show =
  (type: string, visibilityTime: number) =>
  (message: string, { detail, onPress }: { detail?: string; onPress?: () => void } = {}) => {
    const params = {
      type,
      visibilityTime,
      text1: message,
      text2: detail,
      onPress() {
        latest = undefined;
        Toast.hide();
        onPress?.();
      },
    };
    latest = { params, until: Date.now() + visibilityTime };
    Toast.show(params);
  };

export const toast = {
  success: show('success', 3_000),
  info: show('info', 5_000),
  error: show('error', 7_000),
  /** A toast shows in the topmost dialog. When that closes, this carries it over to what lies beneath. */
  carryOver() {
    if (latest && latest.until > Date.now())
      Toast.show({ ...latest.params, visibilityTime: latest.until - Date.now() });
  },
};
