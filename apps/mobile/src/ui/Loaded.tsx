import { mdiAlertOutline, mdiCloudOffOutline, mdiLockOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { ApiError, useCommonText, useFormat, useOnline, type ReadState } from '../platform';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useKitText } from './strings';
import { space } from './theme';

export function Spinner() {
  const t = useKitText();
  return (
    <View style={{ padding: space.xxl }}>
      <ActivityIndicator aria-label={t('loading')} />
    </View>
  );
}

const refusalOf = ({ error }: ReadState) => (error instanceof ApiError && error.refused ? error : undefined);

/** An old answer is worth showing unless the server has since refused it. */
export const hasAnswer = <Data,>(query: ReadState<Data>): query is ReadState<Data> & { data: Data } =>
  query.data !== undefined && refusalOf(query)?.status !== 403;

/** Why a read has nothing to show yet. */
export function NoAnswer({ query }: { query: ReadState }) {
  const t = useKitText();
  const common = useCommonText();
  const refusal = refusalOf(query);
  if (refusal?.status === 403)
    return <EmptyState icon={mdiLockOutline} title={refusal.message} message={t('notAllowedHint')} />;
  if (query.fetchStatus === 'paused')
    return <EmptyState icon={mdiCloudOffOutline} title={common('offline')} message={t('offlineHint')} />;
  if (!query.error || query.fetchStatus === 'fetching') return <Spinner />;
  return (
    <EmptyState
      icon={mdiAlertOutline}
      title={common('couldNotLoad')}
      message={refusal?.message ?? t('retryHint')}
      action={<Button label={common('retry')} onPress={() => query.refetch()} />}
    />
  );
}

export function useIsStale(query: ReadState | undefined) {
  const online = useOnline();
  return query !== undefined && hasAnswer(query) && query.dataUpdatedAt > 0 && (!online || Boolean(query.error));
}

/** Says how old an answer is while it cannot be refreshed. */
export function StaleNotice({ query }: { query: ReadState }) {
  const t = useKitText();
  const common = useCommonText();
  const format = useFormat();
  const online = useOnline();
  if (!useIsStale(query)) return null;
  return (
    <Banner
      tone="warn"
      icon={mdiCloudOffOutline}
      message={common(online ? 'couldNotLoad' : 'offline')}
      detail={t('lastUpdated', { when: format.instant(new Date(query.dataUpdatedAt)) })}
      action={online && <Button kind="text" label={common('retry')} onPress={() => query.refetch()} />}
    />
  );
}

/** Shows a read's loading, failed and offline states, and its answer once there is one. */
export function Loaded<Data>({ query, children }: { query: ReadState<Data>; children: (data: Data) => ReactNode }) {
  return hasAnswer(query) ? children(query.data) : <NoAnswer query={query} />;
}
