import { visitOutcomeNames } from '@dms/domain/field';
import { mdiCheckAll, mdiDeleteOutline } from '@mdi/js';
import { navigate, useFormat, useOnline } from '../../platform';
import {
  Actions,
  Button,
  confirm,
  EmptyState,
  IconButton,
  OfflineNotice,
  Row,
  Screen,
  Section,
  Shield,
  Stack,
  Text,
} from '../../ui';
import { linesToOrder } from '../cart';
import { dropVisit, type UnsentVisit } from './outbox';
import { useText } from './strings';
import { useDraftReview, type Review } from './useDraftReview';

const tones = { unconfirmed: 'warn', blocked: 'bad', changed: 'warn', ready: 'good', unchecked: 'muted' } as const;

function stateOf({ draft, blocks, changes, canSend }: Review): keyof typeof tones {
  if (draft.attempt) return 'unconfirmed';
  if (blocks.length > 0) return 'blocked';
  if (!canSend) return 'unchecked';
  return changes.length > 0 ? 'changed' : 'ready';
}

function Remarks({
  summary,
  warnings = [],
  faults,
}: {
  summary: string;
  warnings?: string[];
  faults: (string | undefined)[];
}) {
  const linesOf = (tone: 'warn' | 'bad', remarks: (string | undefined)[]) =>
    [...new Set(remarks)].filter(Boolean).map((remark) => (
      <Text key={remark} variant="small" tone={tone}>
        {remark}
      </Text>
    ));
  return (
    <Stack gap="none">
      <Text variant="small">{summary}</Text>
      {linesOf('bad', faults)}
      {linesOf('warn', warnings)}
    </Stack>
  );
}

export default function DraftsScreen() {
  const t = useText();
  const f = useFormat();
  const isOnline = useOnline();
  const { reviews, visits, failures, sendAll, sending, isChecking, readyCount } = useDraftReview();
  if (reviews.length + visits.length === 0)
    return <EmptyState icon={mdiCheckAll} title={t('allSent')} message={t('allSentHint')} />;

  async function discard(unsent: UnsentVisit) {
    if (await confirm({ title: t('discardQuestion', { name: unsent.shopName }), action: t('discard'), danger: true }))
      dropVisit(unsent);
  }

  return (
    <Screen
      width="form"
      footer={
        <Actions>
          <Button
            kind="next"
            label={isOnline && readyCount > 0 && !isChecking ? `${t('sendAll')} (${readyCount})` : t('sendAll')}
            needsNetwork
            disabled={readyCount === 0}
            loading={sending || isChecking}
            onPress={sendAll}
          />
        </Actions>
      }
    >
      <OfflineNotice />
      {reviews.length > 0 && (
        <Section title={t('orders')} flush>
          {reviews.map((review) => {
            const { draft, changes, blocks, total = draft.agreedTotal } = review;
            const state = stateOf(review);
            return (
              <Row
                key={draft.buyer.id}
                title={draft.buyer.name}
                subtitle={
                  <Remarks
                    summary={`${t('products', { count: linesToOrder(draft).length })} · ${f.date(draft.writtenOn)}`}
                    warnings={draft.attempt && !sending ? [t('unconfirmedHint')] : changes}
                    faults={[...blocks, failures[draft.buyer.id]]}
                  />
                }
                value={total !== undefined && f.rupees(total)}
                status={<Shield tone={tones[state]} label={t(state)} />}
                onPress={sending ? undefined : () => navigate('Cart', { buyerOrgId: draft.buyer.id })}
              />
            );
          })}
        </Section>
      )}
      {visits.length > 0 && (
        <Section title={t('visitsWithoutOrder')} flush>
          {visits.map((unsent) => (
            <Row
              key={unsent.key}
              title={unsent.shopName}
              subtitle={
                <Remarks
                  summary={`${f.phrase(visitOutcomeNames[unsent.visit.reason])} · ${f.date(unsent.visit.date)}`}
                  faults={[failures[unsent.key]]}
                />
              }
              value={
                <IconButton
                  icon={mdiDeleteOutline}
                  label={t('discardVisit', { name: unsent.shopName })}
                  onPress={() => discard(unsent)}
                />
              }
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
