import { mdiPackageVariant } from '@mdi/js';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

/** The icon of the screen in view. */
export const ScreenIconContext = createContext(mdiPackageVariant);

export interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: string;
  action?: ReactNode;
}

/** A roadside sign on its post. */
export function EmptyState({ title, message, icon, action }: EmptyStateProps) {
  const screenIcon = useContext(ScreenIconContext);
  const colors = useColors();
  return (
    <View style={styles.state}>
      <View style={styles.signpost}>
        <View style={[styles.sign, { borderColor: colors.outline }]}>
          <Icon path={icon ?? screenIcon} size={32} tone="muted" />
        </View>
        <View style={[styles.post, { backgroundColor: colors.outline }]} />
        <View style={[styles.verge, { backgroundColor: colors.line }]} />
      </View>
      <Text variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action ? <View style={styles.actions}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.xxl },
  signpost: { alignItems: 'center', marginBottom: space.sm },
  sign: { borderWidth: 2, borderRadius: radius.board, paddingVertical: space.md, paddingHorizontal: space.xl },
  post: { width: 3, height: 18 },
  verge: { width: 56, height: 2 },
  actions: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
  message: { maxWidth: 420, marginBottom: space.sm },
});
