import { portalRoutes } from '@dms/domain/accounting';
import { documentRoutes } from '@dms/domain/documents';
import { useFormat, useParams, useRead } from '../../platform';
import { Actions, Board, Loaded, Screen } from '../../ui';
import { PortalSections } from './PortalSections';
import { PrintButton } from './PrintButton';
import { useText } from './strings';

export function TaxDocumentView({ id }: { id: string }) {
  const t = useText();
  const f = useFormat();
  const query = useRead(portalRoutes.get, { id });
  return (
    <Loaded query={query}>
      {({ kind, number, date, buyerName, amount }) => (
        <Screen
          title={number}
          query={query}
          width="form"
          footer={
            <Actions>
              {kind === 'sale' && (
                <PrintButton route={documentRoutes.invoice} request={{ id, copies: 3 }} label={t('threeCopies')} />
              )}
              <PrintButton
                kind="next"
                route={
                  kind === 'creditNote' || kind === 'commercialCredit'
                    ? documentRoutes.creditNote
                    : documentRoutes.invoice
                }
                request={{ id }}
              />
            </Actions>
          }
        >
          <Board label={buyerName} value={f.rupees(amount)} note={f.date(date)} />
          <PortalSections id={id} />
        </Screen>
      )}
    </Loaded>
  );
}

export default function TaxDocumentScreen() {
  return <TaxDocumentView id={useParams<'TaxDocument'>().id} />;
}
