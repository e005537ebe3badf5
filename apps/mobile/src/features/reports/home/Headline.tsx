import type { Dashboard } from '@dms/domain/reports';
import { navigate, useFormat, useMe } from '../../../platform';
import { Actions, Board, Button } from '../../../ui';
import { OrderAgainButton } from '../../cart';
import { useText } from '../strings';
import { CreditMeter, OverdueShield } from './Standing';
import { figuresOf, useFigureName } from './Trend';
import { toApprove } from './WaitingWork';

function NextAction({ figures }: { figures: Dashboard }) {
  const t = useText();
  const { role } = useMe();
  if (role === 'salesRep')
    return (
      <Actions>
        <Button kind="next" label={t('todaysShops')} onPress={() => navigate('Today')} />
      </Actions>
    );
  if (figures.waiting.ordersToApprove > 0)
    return (
      <Actions>
        <Button kind="next" label={t('reviewOrders')} onPress={() => navigate(...toApprove)} />
      </Actions>
    );
  return role === 'admin' ? null : (
    <Actions>
      <OrderAgainButton />
    </Actions>
  );
}

/** A shop's headline is what it owes; everyone else's is what sold. */
export function Headline({ figures }: { figures: Dashboard }) {
  const t = useText();
  const f = useFormat();
  const { role } = useMe();
  const nameOf = useFigureName();
  if (role === 'retailer') {
    return (
      <Board
        label={t('youOwe')}
        value={f.rupees(figures.outstanding)}
        aside={<OverdueShield paise={figures.overdue} />}
      >
        {figures.credit && <CreditMeter credit={figures.credit} />}
        <NextAction figures={figures} />
      </Board>
    );
  }
  const [figure] = figuresOf[role];
  const days = figures.daily.length;
  const before = figures.previous[figure];
  const change = before > 0 ? Math.round((100 * (figures[figure] - before)) / before) : 0;
  return (
    <Board
      label={t('overDays', { figure: nameOf(figure), days })}
      value={f.shortRupees(figures[figure])}
      note={change === 0 ? undefined : t(change > 0 ? 'up' : 'down', { percent: Math.abs(change), days })}
    >
      <NextAction figures={figures} />
    </Board>
  );
}
