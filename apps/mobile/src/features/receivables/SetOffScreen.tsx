import { accountRoutes, type Account } from '@dms/domain/receivables';
import { goBack, useCommand, useFormat, useMe, useParams, useRead } from '../../platform';
import { Actions, Board, Button, Loaded } from '../../ui';
import { BillShares, useBillShares } from './BillShares';
import { useText } from './strings';

function SetOff({ account: { buyerOrgId, buyerName, onAccount, openBills } }: { account: Account }) {
  const t = useText();
  const f = useFormat();
  const shares = useBillShares(openBills, onAccount);
  const setOff = useCommand(accountRoutes.setOff, {
    success: ({ amount }) => t('setOffDone', { amount: f.rupees(amount) }),
    onDone: () => goBack('Collections'),
  });
  return (
    <BillShares
      shares={shares}
      header={<Board label={buyerName} value={f.rupees(onAccount)} note={t('onAccount')} />}
      footer={
        <Actions>
          <Button
            kind="next"
            label={t('setOff')}
            needsNetwork
            disabled={!shares.isValid || shares.total === 0}
            loading={setOff.pending}
            onPress={() => setOff.run({ buyerOrgId, bills: shares.bills })}
          />
        </Actions>
      }
    />
  );
}

export default function SetOffScreen() {
  const query = useRead(accountRoutes.get, { sellerOrgId: useMe().orgId, ...useParams<'SetOff'>() });
  return <Loaded query={query}>{(account) => <SetOff account={account} />}</Loaded>;
}
