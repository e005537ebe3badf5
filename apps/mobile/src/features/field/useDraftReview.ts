import { formatRupees, phrase, type Phrase } from '@dms/domain/core';
import { orderingRefusals, orderingRoutes, type Quote } from '@dms/domain/orders';
import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { call, messageOf, refetchAll, toast, useFormat } from '../../platform';
import { creditRefusalOf, linesToOrder, sendDraft, type Draft } from '../cart';
import { sendVisit, useOutbox } from './outbox';
import { useText } from './strings';

export interface Review {
  draft: Draft;
  /** As the server prices it now. */
  total?: number;
  /** What differs from when it was written. It can still be sent. */
  changes: string[];
  /** Why the server would refuse it. */
  blocks: string[];
  canSend: boolean;
}

function changesIn(draft: Draft, quote: Quote): Phrase[] {
  const written = new Map(draft.lines.map(({ productId, price }) => [productId, price]));
  const changes = quote.lines.flatMap(({ productId, name, price, qty, freeQty, available }) => {
    const was = written.get(productId) ?? price;
    const [then, now] = [formatRupees(was), formatRupees(price)];
    return [
      was !== price && phrase(`${name} was ${then}, now ${now}`, `${name} का दाम ${then} था, अब ${now} है`),
      available > 0 &&
        qty + freeQty > available &&
        phrase(`Only ${available} of ${name} available`, `${name} केवल ${available} उपलब्ध`),
    ].filter((change) => change !== false);
  });
  const { agreedTotal = quote.total } = draft;
  const agreed = formatRupees(agreedTotal);
  return agreedTotal === quote.total ? changes : [phrase(`The total was ${agreed}`, `कुल पहले ${agreed} था`), ...changes];
}

function blocksOf({ lines, credit }: Quote): Phrase[] {
  const soldOut = lines.filter(({ available }) => available === 0).map(({ name }) => orderingRefusals.outOfStock(name));
  return [...soldOut, creditRefusalOf(credit)].flatMap((refusal) => refusal?.sentence ?? []);
}

/** Prices each draft afresh, and sends all that can go at the totals shown. */
export function useDraftReview() {
  const t = useText();
  const f = useFormat();
  const { drafts, visits } = useOutbox();
  const [sending, setSending] = useState(false);
  /** By buyer for a draft, and by key for a visit. */
  const [failures, setFailures] = useState<Record<string, string>>({});
  const quotes = useQueries({
    queries: drafts.map((draft) => {
      const request = { buyerOrgId: draft.buyer.id, lines: linesToOrder(draft) };
      return {
        queryKey: ['draftQuote', request],
        queryFn: () => call(orderingRoutes.quote, request, { refetch: false }),
        enabled: !draft.attempt && !sending,
        staleTime: 0,
        gcTime: 0,
        meta: { topics: orderingRoutes.quote.topics, persist: false },
      };
    }),
  });

  const reviews = drafts.map((draft, index): Review => {
    if (draft.attempt)
      return { draft, total: draft.attempt.request.expectedTotal, changes: [], blocks: [], canSend: true };
    const { data: quote, error } = quotes[index] ?? {};
    if (error || !quote) return { draft, changes: [], blocks: error ? [messageOf(error)] : [], canSend: false };
    const blocks = blocksOf(quote).map(f.phrase);
    return {
      draft,
      total: quote.total,
      changes: changesIn(draft, quote).map(f.phrase),
      blocks,
      canSend: blocks.length === 0,
    };
  });
  const ready = reviews.filter(({ canSend }) => canSend);

  async function sendAll() {
    setSending(true);
    const failed: Record<string, string> = {};
    const noting = (id: string) => (error: unknown) => void (failed[id] = messageOf(error));
    for (const { draft, total } of ready)
      await sendDraft(draft.buyer.id, { expectedTotal: total }, { refetch: false }).catch(noting(draft.buyer.id));
    for (const visit of visits) await sendVisit(visit, { refetch: false }).catch(noting(visit.key));
    const count = ready.length + visits.length - Object.keys(failed).length;
    if (count > 0) toast.success(t('sent', { count }));
    setFailures(failed);
    setSending(false);
    void refetchAll();
  }

  const isChecking = quotes.some(({ isLoading }) => isLoading);
  return { reviews, visits, failures, sendAll, sending, isChecking, readyCount: ready.length + visits.length };
}
