import { documentRoutes } from '@dms/domain/documents';
import { invoiceRoutes } from '@dms/domain/receivables';
import { useState } from 'react';
import { navigate, useCommonText, useFormat, useMe, useParams, useRead } from '../../platform';
import { Actions, Board, Button, Fact, LinesList, Loaded, Section, Stack } from '../../ui';
import { PrintButton } from '../documents';
import { InvoiceShield } from './InvoiceShield';
import { PaymentDialog } from './PaymentDialog';
import { Settlements } from './Settlements';
import { useText } from './strings';

export function InvoiceView({ id }: { id: string }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { orgId, staff } = useMe();
  const query = useRead(invoiceRoutes.get, { id });
  const [isPaying, setPaying] = useState(false);
  const isSeller = query.data?.sellerOrgId === orgId;
  return (
    <Loaded query={query}>
      {(invoice) => (
        <>
          <LinesList
            title={invoice.number}
            query={query}
            items={invoice.lines}
            keyOf={(line) => line.productId}
            header={
              <Stack>
                <Board
                  label={t('balance')}
                  value={f.rupees(invoice.balance)}
                  note={`${invoice.sellerName} → ${invoice.buyerName}`}
                  aside={<InvoiceShield status={invoice.status} />}
                />
                <Section>
                  <Fact label={common('date')} value={f.date(invoice.date)} />
                  <Fact label={t('due')} value={f.date(invoice.dueDate)} />
                  {(['taxable', 'cgst', 'sgst', 'igst'] as const)
                    .filter((part) => invoice[part] > 0)
                    .map((part) => (
                      <Fact key={part} label={t(part)} value={f.rupees(invoice[part])} />
                    ))}
                  <Fact strong label={common('total')} value={f.rupees(invoice.amount)} />
                  <Fact label={t('paid')} value={f.rupees(invoice.paid)} />
                  {invoice.credited > 0 && <Fact label={t('credited')} value={f.rupees(invoice.credited)} />}
                  {isSeller && !staff && (
                    <Button
                      kind="text"
                      label={t('takeBack')}
                      onPress={() => navigate('NewReturn', { invoiceId: id })}
                    />
                  )}
                </Section>
                <Settlements invoice={invoice} mayReverse={isSeller && !staff} />
              </Stack>
            }
            columns={[
              { title: common('product'), cell: (line) => line.name, flex: 2 },
              {
                title: common('quantity'),
                cell: ({ qty, freeQty: free }) => (free > 0 ? t('plusFree', { qty, free }) : f.count(qty)),
                phone: 'fact',
                align: 'right',
              },
              { title: t('price'), cell: (line) => f.rupees(line.price), phone: 'fact', align: 'right' },
              { title: t('taxable'), cell: (line) => f.rupees(line.taxable), phone: 'value', align: 'right' },
            ]}
            footer={
              <Actions>
                <PrintButton route={documentRoutes.invoice} request={{ id }} />
                {isSeller && invoice.balance > 0 && (
                  <Button kind="next" label={t('record')} needsNetwork onPress={() => setPaying(true)} />
                )}
              </Actions>
            }
          />
          {isPaying && <PaymentDialog invoice={invoice} onClose={() => setPaying(false)} />}
        </>
      )}
    </Loaded>
  );
}

export default function InvoiceScreen() {
  return <InvoiceView id={useParams<'Invoice'>().id} />;
}
