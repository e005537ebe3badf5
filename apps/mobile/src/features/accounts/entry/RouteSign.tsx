import { orgTypes } from '@dms/domain/core';
import {
  mdiArrowDownBold,
  mdiFactory,
  mdiStorefrontOutline,
  mdiTruckOutline,
  mdiWarehouse,
  mdiMapMarker,
} from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { useCommonText } from '../../../platform';
import { Icon, Inline, radius, space, Text, useColors } from '../../../ui';

const icons = {
  company: mdiFactory,
  superStockist: mdiWarehouse,
  distributor: mdiTruckOutline,
  retailer: mdiStorefrontOutline,
};

/** The tiers of the trade, as the towns on a highway sign. */
export function RouteSign() {
  const common = useCommonText();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.sign, { borderColor: colors.onBoard }]}>
      {orgTypes.map((type, index) => (
        <Inline key={type} gap="lg" style={[styles.stop, index > 0 && styles.ruled, { borderColor: colors.onBoard }]}>
          <Icon path={icons[type]} size={32} tone="onBoardMuted" />
          <Text variant="figure" style={styles.name}>
            {common(type)}
          </Text>
          <Icon path={type === 'retailer' ? mdiMapMarker : mdiArrowDownBold} size={32} tone="onBoard" />
        </Inline>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { width: '100%', maxWidth: 420, borderWidth: 3, borderRadius: radius.board },
  stop: { paddingHorizontal: space.xl, paddingVertical: space.lg },
  ruled: { borderTopWidth: 1.5 },
  name: { flex: 1 },
});
