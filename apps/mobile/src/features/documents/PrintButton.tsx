import type { Request, Route } from '@dms/domain/core';
import { mdiDownloadOutline, mdiPrinterOutline } from '@mdi/js';
import { Platform } from 'react-native';
import { useCommonText, useDownload } from '../../platform';
import { Button, type ButtonProps } from '../../ui';
import { useText } from './strings';

type Props<R extends Route> = { route: R; request: Request<R> } & Partial<
  Pick<ButtonProps, 'label' | 'kind' | 'disabled' | 'spoken'>
>;

/** Opens one of `documentRoutes` in the browser's PDF viewer, or in the phone's share sheet. */
export function PrintButton<R extends Route>({ route, request, label, ...button }: Props<R>) {
  const t = useText();
  const common = useCommonText();
  const { run, pending } = useDownload(route);
  return (
    <Button
      {...button}
      label={label ?? (Platform.OS === 'web' ? common('print') : t('printOrShare'))}
      icon={mdiPrinterOutline}
      loading={pending}
      needsNetwork
      onPress={() => run(request, 'print')}
    />
  );
}

export function DownloadButton<R extends Route>({ route, request, label, ...button }: Props<R>) {
  const common = useCommonText();
  const { run, pending } = useDownload(route);
  return (
    <Button
      {...button}
      label={label ?? common('download')}
      icon={mdiDownloadOutline}
      loading={pending}
      needsNetwork
      onPress={() => run(request)}
    />
  );
}
