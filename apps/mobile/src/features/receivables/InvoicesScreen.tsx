import { invoiceRoutes, invoiceStatuses, invoiceStatusNames } from '@dms/domain/receivables';
import { navigate, useCommonText, useFormat } from '../../platform';
import { RecordList } from '../../ui';
import { InvoiceView } from './InvoiceScreen';
import { InvoiceShield } from './shields';
import { useText } from './strings';
import { usePartyColumn } from './usePartyColumn';

export default function InvoicesScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  return (
    <RecordList
      name="invoices"
      exportAs="invoices"
      route={invoiceRoutes.list}
      request={{}}
      filters={[
        {
          name: 'direction',
          label: t('view'),
          options: (['sales', 'purchases'] as const).map((value) => ({ value, label: t(value) })),
        },
        {
          name: 'status',
          label: common('status'),
          options: [{ value: 'open', label: t('open') }, ...f.options(invoiceStatuses, invoiceStatusNames)],
        },
        { name: 'from', label: common('from'), kind: 'date' },
        { name: 'to', label: common('to'), kind: 'date' },
        { name: 'orgId', label: common('buyer'), kind: 'link' },
      ]}
      columns={[
        { title: t('invoice'), cell: (invoice) => invoice.number },
        usePartyColumn(),
        { title: t('due'), cell: (invoice) => f.date(invoice.dueDate), phone: 'fact' },
        { title: t('paid'), cell: (invoice) => f.rupees(invoice.paid), phone: 'hidden', align: 'right' },
        { title: common('amount'), cell: (invoice) => f.rupees(invoice.amount), phone: 'value', align: 'right' },
        { title: common('status'), cell: (invoice) => <InvoiceShield status={invoice.status} />, phone: 'status' },
      ]}
      onOpen={({ id }) => navigate('Invoice', { id })}
      detail={({ id }) => <InvoiceView id={id} />}
      empty={{ title: t('none'), message: t('noneHint') }}
    />
  );
}
