import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Words } from '../Text';
import { browserTextScale, radius, space, TARGET, textScale, useColors } from '../theme';

export interface InputProps extends TextInputProps {
  /** For screen readers. `Field` shows a visible one. */
  label: string;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  align?: 'left' | 'center' | 'right';
  width?: number;
  ref?: Ref<TextInput>;
}

// In a browser, a click on an input would also press the row around it.
const keepClicks = Platform.OS === 'web' && { onClick: (event: Event) => event.stopPropagation() };

export function Input({
  label,
  invalid,
  before,
  after,
  align,
  width,
  style,
  onFocus,
  onBlur,
  selectTextOnFocus,
  ...rest
}: InputProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const edge = invalid ? colors.bad : focused ? colors.good : colors.outline;
  return (
    <View
      {...keepClicks}
      style={[
        inputStyles.box,
        {
          width: width && width * textScale,
          borderColor: edge,
          backgroundColor: rest.editable === false ? colors.ground : colors.surface,
        },
        focused && { boxShadow: `0 0 0 1px ${edge}` },
      ]}
    >
      {before ? (
        <View style={inputStyles.before}>
          <Words tone="muted">{before}</Words>
        </View>
      ) : null}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'web'}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          // React Native Web selects a moment later, which swallows a fast typist's first key.
          if (selectTextOnFocus && Platform.OS === 'web') (event.target as unknown as HTMLInputElement).select();
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.text,
          rest.multiline && inputStyles.multiline,
          { color: colors.ink, textAlign: align },
          style,
        ]}
      />
      <Words tone="muted" style={inputStyles.after}>
        {after}
      </Words>
    </View>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontSize: 16 * browserTextScale,
    fontVariant: ['tabular-nums'],
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
  before: { paddingLeft: space.md },
  after: { paddingRight: space.md, flexShrink: 0 },
});
