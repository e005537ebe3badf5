import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import type { ReadState } from '../platform';
import { FillContext } from './Button';
import { StaleNotice } from './Loaded';
import { Text } from './Text';
import { space, useColors, useIsWide } from './theme';

/** True for a record that is shown beside its list. */
export const InPaneContext = createContext(false);

/** Names the header after the record on screen. */
export function useTitle(title: string | undefined) {
  const navigation = useContext(NavigationContext);
  const inPane = useContext(InPaneContext);
  useLayoutEffect(() => {
    if (!title || inPane) return;
    navigation?.setOptions({ headerTitle: title });
    return () => navigation?.setOptions({ headerTitle: undefined });
  }, [navigation, title, inPane]);
}

export function usePullToRefresh(query: ReadState | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  if (!query || Platform.OS === 'web') return undefined;
  const onRefresh = () => {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing && query.fetchStatus === 'fetching'} onRefresh={onRefresh} />;
}

const widths = { form: 680, page: 1080, full: undefined };

/** Stays in view under whatever scrolls. */
export function Footer({ children, width = 'full' }: { children: ReactNode; width?: keyof typeof widths }) {
  const colors = useColors();
  if (!children) return null;
  return (
    <View style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      <View style={[styles.footerContent, { maxWidth: widths[width] }]}>{children}</View>
    </View>
  );
}

/** Buttons side by side, the next action last. They fill a phone's width and keep their own on a desk. */
export function Actions({ children }: { children: ReactNode }) {
  const wide = useIsWide();
  return (
    <FillContext value={!wide}>
      <View style={styles.actions}>{children}</View>
    </FillContext>
  );
}

interface Props {
  title?: string;
  /** Adds pull to refresh, and "last updated" when offline. */
  query?: ReadState;
  footer?: ReactNode;
  width?: keyof typeof widths;
  children: ReactNode;
}

export function Screen({ title, query, footer, width = 'page', children }: Props) {
  const colors = useColors();
  const inPane = useContext(InPaneContext);
  const refreshControl = usePullToRefresh(query);
  useTitle(title);
  return (
    <View style={[styles.screen, { backgroundColor: colors.ground }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={[styles.content, { maxWidth: widths[width] }]}
      >
        {inPane && title ? (
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
        ) : null}
        {query && <StaleNotice query={query} />}
        {children}
      </ScrollView>
      <Footer width={width}>{footer}</Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { width: '100%', alignSelf: 'center', padding: space.lg, paddingBottom: space.xxl, gap: space.lg },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', alignItems: 'center', gap: space.sm },
});
