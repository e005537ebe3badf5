import { uploadRoutes } from '@dms/domain/uploads';
import { mdiImageBrokenVariant, mdiImageOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useImageUri } from '../../platform';
import { Icon, radius, useColors } from '../../ui';

/** `wide` takes the whole width, with `size` as its height. */
export function Frame({ size, wide, children }: { size: number; wide?: boolean; children: ReactNode }) {
  const colors = useColors();
  const box = { height: size, width: wide ? ('100%' as const) : size };
  return (
    <View style={[styles.frame, box, { backgroundColor: colors.ground, borderColor: colors.line }]}>{children}</View>
  );
}

interface Props {
  id: string;
  label: string;
  size?: number;
  wide?: boolean;
}

export function UploadedPicture({ id, label, size = 56, wide }: Props) {
  const { data: uri, error } = useImageUri(uploadRoutes.download, { id });
  return (
    <Frame size={size} wide={wide}>
      {uri ? (
        <Image alt={label} aria-label={label} source={{ uri }} resizeMode="contain" style={styles.picture} />
      ) : (
        <Icon path={error ? mdiImageBrokenVariant : mdiImageOutline} tone="muted" />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: StyleSheet.hairlineWidth,
  },
  picture: { width: '100%', height: '100%' },
});
