import { uploadRoutes, type Upload } from '@dms/domain/uploads';
import { mdiOpenInNew } from '@mdi/js';
import { useDownload } from '../../platform';
import { Button, Inline, Stack, Text, useIsWide } from '../../ui';
import { PdfFrame } from './PdfFrame';
import { useText } from './strings';
import { UploadedPicture } from './UploadedPicture';

/** A file at a size that can be read. */
export function UploadViewer({ file: { id, name, contentType } }: { file: Upload }) {
  const t = useText();
  const download = useDownload(uploadRoutes.download);
  const height = useIsWide() ? 480 : 320;
  return (
    <Stack gap="sm">
      {contentType === 'application/pdf' ? (
        <PdfFrame id={id} title={name} height={height} />
      ) : (
        <UploadedPicture id={id} label={name} size={height} wide />
      )}
      <Inline spread>
        <Text variant="small">{name}</Text>
        <Button
          kind="text"
          icon={mdiOpenInNew}
          label={t('open')}
          spoken={t('openNamed', { name })}
          needsNetwork
          loading={download.pending}
          onPress={() => download.run({ id }, 'open')}
        />
      </Inline>
    </Stack>
  );
}
