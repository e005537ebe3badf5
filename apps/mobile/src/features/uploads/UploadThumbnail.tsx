import { uploadRoutes, type Upload } from '@dms/domain/uploads';
import { mdiFilePdfBox } from '@mdi/js';
import { TouchableRipple } from 'react-native-paper';
import { useDownload } from '../../platform';
import { Icon, Spinner } from '../../ui';
import { useText } from './strings';
import { Frame, UploadedPicture } from './UploadedPicture';

type Props = Pick<Upload, 'id' | 'name'> & { contentType?: Upload['contentType']; size?: number };

/** A small picture of a file, which opens it. */
export function UploadThumbnail({ id, name, contentType, size = 56 }: Props) {
  const t = useText();
  const download = useDownload(uploadRoutes.download);
  return (
    <TouchableRipple role="button" aria-label={t('openNamed', { name })} onPress={() => download.run({ id }, 'open')}>
      {contentType === 'application/pdf' || download.pending ? (
        <Frame size={size}>
          {download.pending ? <Spinner /> : <Icon path={mdiFilePdfBox} tone="muted" size={32} />}
        </Frame>
      ) : (
        <UploadedPicture id={id} label={name} size={size} />
      )}
    </TouchableRipple>
  );
}
