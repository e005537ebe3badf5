import { mdiArrowLeft, mdiCloudOffOutline } from '@mdi/js';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack, useCommonText, useOnline } from '../platform';
import { HEADER_HEIGHT, Icon, IconButton, OnBoardContext, space, Text, useColors, useIsWide } from '../ui';
import { features } from './features';
import { isOnRail, isTab, useScreenMap } from './screenMap';

/** A record's own name, once it has loaded, or else its screen's. */
export const titleOf = ({ headerTitle, title }: { headerTitle?: unknown; title?: string } = {}) =>
  typeof headerTitle === 'string' ? headerTitle : title;

export function Header({ route, options, navigation }: NativeStackHeaderProps) {
  const colors = useColors();
  const common = useCommonText();
  const map = useScreenMap();
  const online = useOnline();
  const { top } = useSafeAreaInsets();
  const isSection = useIsWide() ? isOnRail : isTab;
  const parent = map.screens.find(({ name }) => name === route.name)?.parent;
  const { routes } = navigation.getState();
  const previous = routes[routes.findIndex(({ key }) => key === route.key) - 1];
  // A section opened with parameters came from a link on another screen.
  const showsBack = !isSection(map, route.name) || (previous !== undefined && route.params !== undefined);
  return (
    <View style={{ backgroundColor: colors.board, paddingTop: top }}>
      <View style={[styles.bar, showsBack && styles.withBack]}>
        <OnBoardContext value>
          {showsBack && <IconButton icon={mdiArrowLeft} label={common('back')} onPress={() => goBack(parent)} />}
          <Text variant="title" role="heading" aria-level={1} numberOfLines={2} style={styles.title}>
            {titleOf(options)}
          </Text>
          {!online && (
            <View accessible role="img" aria-label={common('offline')} style={styles.offline}>
              <Icon path={mdiCloudOffOutline} tone="onBoardMuted" />
            </View>
          )}
          {map.approved && features.map(({ HeaderAction }, index) => HeaderAction && <HeaderAction key={index} />)}
        </OnBoardContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  withBack: { paddingLeft: space.xs },
  title: { flex: 1 },
  offline: { padding: space.md },
});
