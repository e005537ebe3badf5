import { incentiveRoutes, type Incentive } from '@dms/domain/incentives';
import { useState } from 'react';
import { useCommand, useCommonText, useFormat, useMe, useParams, useRead } from '../../platform';
import { Actions, Board, Button, confirm, Fact, FormDialog, Loaded, Screen, TextField, useCommandForm } from '../../ui';
import { IncentiveShield, Progress } from './parts';
import { useText } from './strings';

function PayoutDialog({ id, onClose }: { id: string; onClose(): void }) {
  const t = useText();
  const form = useCommandForm(incentiveRoutes.pay, { defaults: { id }, onDone: onClose });
  return (
    <FormDialog form={form} title={t('pay')} label={t('pay')} onClose={onClose}>
      <TextField form={form} name="reference" label={t('reference')} />
    </FormDialog>
  );
}

function NextMove({ id, status }: Pick<Incentive, 'id' | 'status'>) {
  const t = useText();
  const common = useCommonText();
  const [paying, setPaying] = useState(false);
  const approve = useCommand(incentiveRoutes.approve);
  const ask = async () =>
    (await confirm({ title: t('freeze'), message: t('freezeHint'), action: common('approve') })) && approve.run({ id });
  return (
    <Actions>
      {status === 'Earned' ? (
        <Button kind="next" label={common('approve')} needsNetwork loading={approve.pending} onPress={ask} />
      ) : (
        <Button kind="next" label={t('pay')} needsNetwork onPress={() => setPaying(true)} />
      )}
      {paying && <PayoutDialog id={id} onClose={() => setPaying(false)} />}
    </Actions>
  );
}

export default function IncentiveScreen() {
  const t = useText();
  const f = useFormat();
  const me = useMe();
  const query = useRead(incentiveRoutes.get, { id: useParams<'Incentive'>().id });
  const decides = me.role === 'admin' && !me.staff;
  return (
    <Loaded query={query}>
      {({ id, status, earned, monthEnded, ...incentive }) => (
        <Screen
          title={incentive.orgName}
          query={query}
          width="form"
          footer={
            decides &&
            (status === 'Earned' ? monthEnded : status === 'Approved' && earned > 0) && (
              <NextMove id={id} status={status} />
            )
          }
        >
          <Board
            label={t('earnedIn', { month: f.period(incentive.period) })}
            value={f.rupees(earned)}
            aside={<IncentiveShield status={status} />}
          >
            {incentive.carries.map(({ period, amount }) => (
              <Fact key={period} label={t('carry', { month: f.period(period) })} value={f.rupees(amount)} />
            ))}
            <Fact label={t('paidOn')} value={incentive.paidAt && f.date(incentive.paidAt)} />
            <Fact label={t('reference')} value={incentive.reference} />
          </Board>
          {incentive.rules.map((rule) => (
            <Progress key={rule.ruleId} rule={rule} open={!monthEnded} />
          ))}
        </Screen>
      )}
    </Loaded>
  );
}
