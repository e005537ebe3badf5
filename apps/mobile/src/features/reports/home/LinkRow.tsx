import type { ComponentProps } from 'react';
import { navigate, useCanOpen, type Destination } from '../../../platform';
import { Row } from '../../../ui';

/** A row that opens the list behind its figure, for a user who has that screen. */
export function LinkRow({ to, ...row }: ComponentProps<typeof Row> & { to: Destination }) {
  const canOpen = useCanOpen();
  return <Row {...row} onPress={canOpen(to[0]) ? () => navigate(...to) : undefined} />;
}
