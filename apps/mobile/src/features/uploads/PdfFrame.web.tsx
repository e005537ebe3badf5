import { uploadRoutes } from '@dms/domain/uploads';
import { useCallback } from 'react';
import { useFileBytes } from '../../platform';
import { Loaded } from '../../ui';

interface Props {
  id: string;
  title: string;
  height: number;
}

function Embedded({ id, title, height }: Props) {
  const query = useFileBytes(uploadRoutes.download, { id });
  const bytes = query.data;
  const show = useCallback(
    (frame: HTMLIFrameElement) => {
      // The type is fixed, so that whatever the bytes hold goes to the PDF viewer and never runs as a page.
      const url = URL.createObjectURL(new Blob(bytes && [bytes], { type: 'application/pdf' }));
      frame.src = `${url}#navpanes=0&view=FitH`;
      return () => URL.revokeObjectURL(url);
    },
    [bytes],
  );
  return <Loaded query={query}>{() => <iframe ref={show} title={title} style={{ height, border: 0 }} />}</Loaded>;
}

export const PdfFrame = (props: Props) => (navigator.pdfViewerEnabled ? <Embedded {...props} /> : null);
