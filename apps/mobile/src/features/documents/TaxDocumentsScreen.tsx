import { portalRoutes } from '@dms/domain/accounting';
import { navigate, useCommonText, useFormat } from '../../platform';
import { RecordList } from '../../ui';
import { EInvoiceShield } from './PortalSections';
import { useText } from './strings';
import { TaxDocumentView } from './TaxDocumentScreen';

export default function TaxDocumentsScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const books = (['invoices', 'creditNotes'] as const).map((value) => ({ value, label: t(value) }));
  return (
    <RecordList
      name="taxDocuments"
      route={portalRoutes.list}
      request={{}}
      exportAs="taxDocuments"
      search={t('search')}
      filters={[
        { name: 'book', label: t('book'), kind: 'tabs', options: books, initial: 'invoices' },
        { name: 'from', label: common('from'), kind: 'date' },
        { name: 'to', label: common('to'), kind: 'date' },
      ]}
      columns={[
        { title: common('buyer'), cell: ({ buyerName }) => buyerName },
        { title: t('number'), cell: ({ number }) => number },
        { title: common('date'), cell: ({ date }) => f.date(date) },
        { title: common('amount'), cell: ({ amount }) => f.rupees(amount), phone: 'value', align: 'right' },
        { title: t('eInvoice'), cell: ({ eInvoice }) => <EInvoiceShield eInvoice={eInvoice} />, phone: 'status' },
      ]}
      onOpen={({ id }) => navigate('TaxDocument', { id })}
      detail={({ id }) => <TaxDocumentView key={id} id={id} />}
      empty={{ title: t('noDocuments'), message: t('noDocumentsHint') }}
    />
  );
}
