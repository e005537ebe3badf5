import { mdiClose } from '@mdi/js';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonText } from '../../platform';
import { IconButton } from '../Button';
import { Footer } from '../Screen';
import { OnBoardContext, Text } from '../Text';
import { HEADER_HEIGHT, radius, scrim, space, useColors, useIsWide } from '../theme';

export interface DialogProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** For a list that scrolls itself: the dialog takes most of the screen and adds no padding. */
  tall?: boolean;
  children?: ReactNode;
}

export function DialogFrame({
  title,
  onClose,
  footer,
  tall,
  children,
  overlay,
}: DialogProps & { overlay?: ReactNode }) {
  const colors = useColors();
  const common = useCommonText();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <OnBoardContext value={false}>
        <KeyboardAvoidingView behavior="padding" style={[styles.stage, wide && styles.centred]}>
          <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={onClose} />
          <View
            style={[
              styles.sheet,
              wide && styles.window,
              tall && styles.tall,
              { backgroundColor: colors.surface, marginTop: insets.top + HEADER_HEIGHT, paddingBottom: insets.bottom },
            ]}
          >
            <View style={styles.header}>
              <Text variant="title" role="heading" aria-level={2}>
                {title}
              </Text>
              <IconButton icon={mdiClose} label={common('close')} onPress={onClose} />
            </View>
            {tall ? (
              children
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
            <Footer>{footer}</Footer>
          </View>
        </KeyboardAvoidingView>
        {overlay}
      </OnBoardContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: scrim },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.board,
    borderTopRightRadius: radius.board,
  },
  window: { borderRadius: radius.board, marginBottom: space.xl },
  tall: { height: 680 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.xs,
    paddingLeft: space.lg,
  },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.md },
});
