import { useEffect, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { inLanguage, useCommonText, useLanguage, useMe } from '../platform';
import {
  HEADER_HEIGHT,
  Icon,
  Inline,
  Logo,
  OnBoardContext,
  pressOnBoard,
  radius,
  space,
  Stack,
  TARGET,
  Text,
  textScale,
  useColors,
} from '../ui';
import { openSection } from './linking';
import { isOnRail, useScreenMap, type AppScreen } from './screenMap';
import { useGroupText } from './strings';

function RailLink({ screen, selected }: { screen: AppScreen; selected: boolean }) {
  const colors = useColors();
  const language = useLanguage();
  const ref = useRef<View>(null);
  // The rail is longer than most windows.
  useEffect(() => {
    if (selected && Platform.OS === 'web') (ref.current as unknown as Element).scrollIntoView({ block: 'nearest' });
  }, [selected]);
  return (
    <TouchableRipple
      role="link"
      aria-current={selected ? 'page' : undefined}
      accessibilityState={{ selected }}
      rippleColor={pressOnBoard}
      onPress={() => openSection(screen.name)}
    >
      <View ref={ref} style={[styles.link, selected && { backgroundColor: pressOnBoard }]}>
        <View style={[styles.mark, selected && { backgroundColor: colors.action }]}>
          <Icon path={screen.icon} size={20} tone={selected ? 'onAction' : 'onBoardMuted'} />
        </View>
        <Text variant="heading">{inLanguage(screen.title, language)}</Text>
      </View>
    </TouchableRipple>
  );
}

/** `trail` names the screens on the stack. A record keeps its list marked. */
export function Rail({ trail }: { trail: string[] }) {
  const colors = useColors();
  const groupName = useGroupText();
  const common = useCommonText();
  const me = useMe();
  const map = useScreenMap();
  const { top } = useSafeAreaInsets();
  const parent = map.screens.find(({ name }) => name === trail.at(-1))?.parent;
  const current = [...trail.slice(0, -1), parent, trail.at(-1)].filter((name) => isOnRail(map, name)).at(-1);
  const link = (screen: AppScreen) => <RailLink key={screen.name} screen={screen} selected={screen.name === current} />;
  return (
    <View role="navigation" style={[styles.rail, { backgroundColor: colors.board, paddingTop: top }]}>
      <OnBoardContext value>
        <Inline gap="md" style={styles.owner}>
          <Logo size={36} />
          <Stack grow gap="none">
            <Text variant="heading" numberOfLines={2}>
              {me.org.name}
            </Text>
            <Text variant="caption">{common(me.role)}</Text>
          </Stack>
        </Inline>
        <ScrollView contentContainerStyle={styles.links}>
          {map.tabs.filter(({ name }) => name !== 'More').map(link)}
          {map.groups.map(({ group, screens }) => (
            <View key={group}>
              <Text variant="caption" style={styles.group}>
                {groupName(group)}
              </Text>
              {screens.map(link)}
            </View>
          ))}
        </ScrollView>
      </OnBoardContext>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: 236 * textScale, borderRightWidth: 1, borderColor: pressOnBoard },
  owner: { paddingHorizontal: space.md, paddingVertical: space.sm, minHeight: HEADER_HEIGHT },
  links: { paddingTop: space.sm, paddingBottom: space.xl },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TARGET, paddingHorizontal: space.lg },
  mark: { padding: space.xs, borderRadius: radius.field },
  group: {
    fontWeight: '600',
    marginHorizontal: space.lg,
    marginTop: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: pressOnBoard,
  },
});
