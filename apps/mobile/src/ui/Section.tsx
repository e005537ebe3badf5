import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Inline } from './layout';
import { Text, Words } from './Text';
import { isCramped, radius, space, useColors, type Colors } from './theme';

interface Props {
  title?: string;
  /** Beside the title, such as a text button. */
  action?: ReactNode;
  /** For rows and tables: no padding, and a hairline between children. */
  flush?: boolean;
  children: ReactNode;
}

export function Section({ title, action, flush, children }: Props) {
  const colors = useColors();
  return (
    <View style={styles.section}>
      {title || action ? (
        <Inline spread wrap>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {action}
        </Inline>
      ) : null}
      <View
        style={[styles.panel, !flush && styles.padded, { backgroundColor: colors.surface, borderColor: colors.line }]}
      >
        {flush
          ? Children.toArray(children).map((child, index) => (
              <Fragment key={(child as { key?: string }).key ?? index}>
                {index > 0 && <Divider />}
                {child}
              </Fragment>
            ))
          : children}
      </View>
    </View>
  );
}

const GSTIN_FITS_UP_TO = 1.7;

/** A label and its value. Without a value it shows nothing. */
export function Fact({
  label,
  value,
  strong,
  tone,
}: {
  label: string;
  value: ReactNode;
  strong?: boolean;
  tone?: keyof Colors;
}) {
  if (value == null || value === '' || value === false) return null;
  return (
    <View style={!isCramped && styles.fact}>
      <Text variant={strong ? 'strong' : 'body'} tone={strong ? 'ink' : 'muted'} style={!isCramped && styles.label}>
        {label}
      </Text>
      <Words
        variant={strong ? 'strong' : 'body'}
        tone={tone}
        align={isCramped ? 'left' : 'right'}
        selectable
        maxFontSizeMultiplier={GSTIN_FITS_UP_TO}
      >
        {value}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  panel: { borderWidth: StyleSheet.hairlineWidth, borderRadius: radius.field, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
  fact: { flexDirection: 'row', justifyContent: 'space-between', gap: space.lg },
  label: { flexShrink: 0, maxWidth: '65%' },
});
