import { uploadRoutes, type Upload } from '@dms/domain/uploads';
import { mdiCameraOutline, mdiPaperclip } from '@mdi/js';
import { useState } from 'react';
import { ApiError, pickFile, pickPhoto, useCommand, type PickedFile } from '../../platform';
import { Button, Inline, Stack, Text } from '../../ui';
import { useText } from './strings';

interface Props {
  /** A `document` may be a PDF. An `image` is shrunk to fit. */
  kind: 'document' | 'image';
  onUploaded(file: Upload): void;
}

type Source = 'camera' | 'files';

/** Sends a photo or a file to the server, and says why one was refused. */
export function UploadButtons({ kind, onUploaded }: Props) {
  const t = useText();
  const upload = useCommand(uploadRoutes.create);
  const [source, setSource] = useState<Source>();
  const [problem, setProblem] = useState<string>();

  function pick(from: Source): Promise<PickedFile | undefined> {
    if (from === 'camera') return pickPhoto('camera', kind);
    return kind === 'image' ? pickPhoto('gallery') : pickFile(kind);
  }

  async function send(from: Source) {
    setSource(from);
    setProblem(undefined);
    try {
      const file = await pick(from);
      if (file) onUploaded(await upload.send({ name: file.name.slice(-200) }, { file, refetch: false }));
    } catch (error) {
      setProblem(error instanceof ApiError ? error.message : t('couldNotPick'));
    }
  }

  const from = (wanted: Source) => ({
    needsNetwork: true,
    loading: upload.pending && source === wanted,
    disabled: upload.pending && source !== wanted,
    onPress: () => send(wanted),
  });
  return (
    <Stack gap="xs">
      <Inline wrap>
        <Button icon={mdiCameraOutline} label={t('takePhoto')} {...from('camera')} />
        <Button icon={mdiPaperclip} label={t(kind === 'image' ? 'choosePicture' : 'chooseFile')} {...from('files')} />
      </Inline>
      {problem ? (
        <Text variant="small" tone="bad" role="alert">
          {problem}
        </Text>
      ) : null}
    </Stack>
  );
}
