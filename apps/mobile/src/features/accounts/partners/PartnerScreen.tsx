import { orgRoutes, type OrgDetail } from '@dms/domain/accounts';
import { mdiSwapHorizontal } from '@mdi/js';
import { useState } from 'react';
import {
  navigate,
  useCanOpen,
  useCommonText,
  useFormat,
  useMe,
  useParams,
  useRead,
  type ReadState,
} from '../../../platform';
import { Actions, Board, Button, Fact, Loaded, Meter, Row, Screen, Section } from '../../../ui';
import { KycShield } from '../../kyc';
import { LoginsSection } from '../users/LoginsSection';
import { DetailsSection } from './DetailsSection';
import { CreditTermsDialog, MoveDialog } from './partnerDialogs';
import { PartnerLinks, standingOf } from './PartnerLinks';
import { useText } from './strings';

function useNextAction(org: OrgDetail) {
  const t = useText();
  const canOpen = useCanOpen();
  const { isAdmin, isRep, isSeller } = standingOf(useMe(), org);
  if (isAdmin && org.kycStatus === 'Submitted')
    return { label: t('reviewKyc'), onPress: () => navigate('KycReview', { orgId: org.id }) };
  if ((isSeller || isRep) && org.kycStatus === 'Approved' && canOpen('Catalog'))
    return { label: t('newOrder'), onPress: () => navigate('Catalog', { buyerOrgId: org.id }) };
  return undefined;
}

function Partner({ org, query }: { org: OrgDetail; query: ReadState }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { isAdmin, isSeller, setsTerms } = standingOf(useMe(), org);
  const next = useNextAction(org);
  const [dialog, setDialog] = useState<'terms' | 'move'>();
  const close = () => setDialog(undefined);
  const editTerms = setsTerms && (
    <Button kind="text" label={common('edit')} spoken={t('editTerms')} onPress={() => setDialog('terms')} />
  );
  const footer = next && (
    <Actions>
      <Button kind="next" {...next} />
    </Actions>
  );
  return (
    <Screen title={org.name} query={query} width="form" footer={footer}>
      <Board
        label={isSeller ? t('outstanding') : t('owedTo', { name: org.sellerName ?? '' })}
        value={f.rupees(org.outstanding)}
        aside={<KycShield named status={org.kycStatus} />}
      >
        <Meter
          label={t('creditUsed')}
          value={org.exposure}
          max={org.creditLimit}
          note={t('usedOf', { used: f.shortRupees(Math.max(0, org.exposure)), limit: f.shortRupees(org.creditLimit) })}
        />
      </Board>
      <PartnerLinks org={org} />
      {isAdmin && <LoginsSection org={org} />}
      <Section title={t('creditTerms')} action={editTerms}>
        <Fact label={t('creditLimit')} value={f.rupees(org.creditLimit)} />
        <Fact label={t('creditDays')} value={f.count(org.creditDays)} />
        <Fact label={t('onAccount')} value={org.onAccount > 0 && f.rupees(org.onAccount)} />
      </Section>
      <DetailsSection org={org} />
      {isAdmin && setsTerms && org.type !== 'superStockist' && (
        <Section flush>
          <Row title={t('move')} icon={mdiSwapHorizontal} onPress={() => setDialog('move')} />
        </Section>
      )}
      {dialog === 'terms' && <CreditTermsDialog org={org} onClose={close} />}
      {dialog === 'move' && <MoveDialog org={org} onClose={close} />}
    </Screen>
  );
}

export function PartnerView({ id }: { id: string }) {
  const query = useRead(orgRoutes.get, { id });
  return <Loaded query={query}>{(org) => <Partner org={org} query={query} />}</Loaded>;
}

export default function PartnerScreen() {
  return <PartnerView id={useParams<'Partner'>().id} />;
}
