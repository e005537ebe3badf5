import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { inLanguage, useLanguage } from '../platform';
import { Icon, radius, space, Text, useColors } from '../ui';
import { openSection } from './linking';
import { useScreenMap } from './screenMap';

function useKeyboardShown() {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return shown;
}

export function TabBar({ current }: { current?: string }) {
  const colors = useColors();
  const language = useLanguage();
  const { tabs } = useScreenMap();
  const { bottom } = useSafeAreaInsets();
  if (useKeyboardShown()) return null;
  return (
    <View
      role="navigation"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.line, paddingBottom: bottom }]}
    >
      {tabs.map(({ name, title, icon }) => {
        const selected = name === current;
        return (
          <TouchableRipple
            key={name}
            role="link"
            aria-current={selected ? 'page' : undefined}
            accessibilityState={{ selected }}
            onPress={() => openSection(name)}
            style={styles.tab}
          >
            <>
              <View style={[styles.mark, selected && { backgroundColor: colors.action }]}>
                <Icon path={icon} tone={selected ? 'onAction' : 'muted'} />
              </View>
              <Text
                variant="caption"
                tone={selected ? 'ink' : 'muted'}
                align="center"
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {inLanguage(title, language)}
              </Text>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: 6 },
  mark: { paddingHorizontal: space.md, paddingVertical: 3, borderRadius: radius.button },
  label: { fontWeight: '600' },
});
