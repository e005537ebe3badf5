import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import app from '../../../../app.json';
import { setLanguage, useLanguage } from '../../../platform';
import { Button, Inline, Logo, OnBoardContext, space, Stack, Text, useColors, useIsWide } from '../../../ui';
import { RouteSign } from './RouteSign';
import { useText } from './strings';

/** The page around each step that comes before the app itself. */
export function EntryFrame({ title, intro, children }: { title: string; intro?: string; children: ReactNode }) {
  const t = useText();
  const colors = useColors();
  const wide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const hindi = useLanguage() === 'hi';
  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.board, paddingTop: top }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.page, wide && styles.sideBySide]}>
        <View style={wide ? styles.wideBrand : styles.brand}>
          <OnBoardContext value>
            <Inline gap="md">
              <Logo size={wide ? 64 : 52} />
              <Stack grow={!wide} gap="none">
                <Text variant="figure">{app.expo.name}</Text>
                <Text variant="small">{t('tagline')}</Text>
              </Stack>
            </Inline>
            {wide && <RouteSign />}
          </OnBoardContext>
        </View>
        <View
          style={[
            styles.sheet,
            wide && styles.wideSheet,
            { backgroundColor: colors.surface, paddingBottom: bottom + space.xl },
          ]}
        >
          <Stack gap="lg" style={styles.form}>
            <Inline spread>
              <Text variant="title" role="heading" aria-level={1}>
                {title}
              </Text>
              <Button kind="text" label={hindi ? 'English' : 'हिंदी'} onPress={() => setLanguage(hindi ? 'en' : 'hi')} />
            </Inline>
            {intro ? <Text tone="muted">{intro}</Text> : null}
            {children}
          </Stack>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  brand: { paddingHorizontal: space.xl, paddingVertical: space.xxl },
  wideBrand: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxl, padding: space.xxl },
  sheet: { flexGrow: 1, padding: space.xl, alignItems: 'center' },
  wideSheet: { flex: 1, justifyContent: 'center' },
  form: { width: '100%', maxWidth: 420 },
});
