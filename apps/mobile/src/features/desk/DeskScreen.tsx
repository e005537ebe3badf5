import { deskRoutes, MAX_ORDERS_A_RUN } from '@dms/domain/desk';
import { openStatuses, orderRoutes, orderStatusNames } from '@dms/domain/orders';
import { mdiPrinterPosOutline } from '@mdi/js';
import { useState } from 'react';
import { navigate, useCommand, useCommonText, useFormat } from '../../platform';
import { Actions, Button, confirm, RecordList, Stack } from '../../ui';
import { OrderView, useOrderColumns } from '../orders';
import { useBillingGate } from '../receivables';
import { useText } from './strings';
import { useLastRun } from './useLastRun';

const RUN_TIMEOUT_MS = 60_000;

export default function DeskScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const columns = useOrderColumns();
  const [selected, setSelected] = useState<string[]>([]);
  const [lastRun, keepRun] = useLastRun();
  const command = useCommand(deskRoutes.run);
  const billing = useBillingGate();
  const count = selected.length;

  async function run(upTo: 'approve' | 'dispatch') {
    const answer = await command.run({ orderIds: selected, upTo }, { timeoutMs: RUN_TIMEOUT_MS });
    if (!answer) return;
    keepRun({ at: new Date().toISOString(), upTo, results: answer.results });
    setSelected([]);
    navigate('DeskRun');
  }

  async function confirmAndSend() {
    if (await confirm({ title: t('sendQuestion', { count }), message: t('sendWarning'), action: t('dispatch') }))
      await billing.ask(() => run('dispatch'));
  }

  return (
    <RecordList
      name="desk"
      exportAs="orders"
      route={orderRoutes.list}
      request={{ direction: 'incoming', open: true, withLines: false, limit: MAX_ORDERS_A_RUN }}
      search={t('search')}
      filters={[
        {
          name: 'status',
          label: common('status'),
          options: f.options(openStatuses, orderStatusNames),
        },
      ]}
      columns={columns}
      selection={{ selected, onChange: (ids) => setSelected(ids.slice(0, MAX_ORDERS_A_RUN)) }}
      onOpen={({ id }) => navigate('Order', { id })}
      detail={({ id }) => <OrderView id={id} />}
      empty={{ icon: mdiPrinterPosOutline, title: t('none'), message: t('noneHint') }}
      footer={
        <Stack gap="sm">
          {billing.gate}
          <Actions>
            {count === 0 && lastRun && <Button label={t('lastRun')} onPress={() => navigate('DeskRun')} />}
            {count > 0 && (
              <Button label={t('approveOnly')} needsNetwork disabled={command.pending} onPress={() => run('approve')} />
            )}
            <Button
              kind="next"
              label={count > 0 ? `${t('send')} (${count})` : t('send')}
              needsNetwork
              disabled={count === 0}
              loading={command.pending}
              onPress={confirmAndSend}
            />
          </Actions>
        </Stack>
      }
    />
  );
}
