import type { DeliveryLine } from '@dms/domain/deliveries';
import { useCanOpen, useFormat } from '../../platform';
import { Inline, Stack, Text } from '../../ui';
import { UploadThumbnail } from '../uploads';
import { useText } from './strings';

/** What a line lacked, with the buyer's reason and photo. */
export function Shortage({
  line: { shortQty, refusedQty, caseSize, shortageReason, photoId, name },
}: {
  line: DeliveryLine;
}) {
  const t = useText();
  const f = useFormat();
  const seesPhotos = useCanOpen()('Invoice');
  const counts = [
    shortQty > 0 && t('short', { pieces: f.pieces(shortQty, caseSize) }),
    refusedQty > 0 && t('refused', { pieces: f.pieces(refusedQty, caseSize) }),
  ];
  return (
    <Inline>
      <Stack grow gap="none">
        <Text variant="small" tone="warn">
          {counts.filter(Boolean).join(' · ')}
        </Text>
        <Text>{shortageReason}</Text>
      </Stack>
      {photoId && seesPhotos ? <UploadThumbnail id={photoId} name={name} size={64} /> : null}
    </Inline>
  );
}
