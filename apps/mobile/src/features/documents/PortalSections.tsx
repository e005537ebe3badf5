import { portalRoutes, type PortalState, type TaxDocumentSummary } from '@dms/domain/accounting';
import { useState } from 'react';
import { useFormat, useRead } from '../../platform';
import { Banner, Button, Fact, Inline, Loaded, Section, Shield, Stack, Text } from '../../ui';
import { IrnDialog, TransportDialog } from './portalForms';
import { DownloadButton } from './PrintButton';
import { useText } from './strings';

const tones = { none: 'muted', pending: 'warn', registered: 'good' } as const;

export function EInvoiceShield({ eInvoice }: Pick<TaxDocumentSummary, 'eInvoice'>) {
  return <Shield label={useText()(eInvoice)} tone={tones[eInvoice]} />;
}

function EInvoiceSection({ document }: { document: PortalState }) {
  const t = useText();
  const f = useFormat();
  const [entering, setEntering] = useState(false);
  const { id, irn, eInvoice, eInvoiceProblem: problem } = document;
  if (eInvoice === 'none')
    return (
      <Section title={t('eInvoice')}>
        <Text variant="small">{problem}</Text>
      </Section>
    );
  return (
    <Section title={t('eInvoice')} action={<EInvoiceShield eInvoice={eInvoice} />}>
      {irn ? (
        <Stack gap="none">
          <Text variant="small">{t('irn')}</Text>
          <Text selectable>{irn.irn.replace(/.{16}(?!$)/g, '$& ')}</Text>
        </Stack>
      ) : (
        <Text variant="small">{t('eInvoiceHint')}</Text>
      )}
      {irn?.ackNo ? <Fact label={t('ackNo')} value={irn.ackNo} /> : null}
      {irn?.ackDate ? <Fact label={t('ackDate')} value={f.date(irn.ackDate)} /> : null}
      {problem && !irn ? <Banner tone="warn" message={problem} /> : null}
      <Inline wrap>
        {!problem && <DownloadButton route={portalRoutes.eInvoice} request={{ id }} label={t('eInvoiceFile')} />}
        <Button label={t(irn ? 'correctIrn' : 'enterIrn')} onPress={() => setEntering(true)} />
      </Inline>
      {entering && <IrnDialog document={document} onClose={() => setEntering(false)} />}
    </Section>
  );
}

const shownTransport = [
  'distanceKm',
  'vehicleNo',
  'transporterName',
  'transporterId',
  'documentNo',
  'eWayBillNo',
] as const;

function EWayBillSection({ document }: { document: PortalState }) {
  const t = useText();
  const [entering, setEntering] = useState(false);
  const { id, transport, eWayBill, eWayBillProblem: problem } = document;
  if (eWayBill === 'none') return null;
  return (
    <Section title={t('eWayBill')}>
      {!transport?.eWayBillNo && <Text variant="small">{t(eWayBill)}</Text>}
      {transport && <Fact label={t('mode')} value={t(transport.mode)} />}
      {shownTransport.map((name) =>
        transport?.[name] ? <Fact key={name} label={t(name)} value={String(transport[name])} /> : null,
      )}
      {transport && problem ? <Banner tone="warn" message={problem} /> : null}
      <Inline wrap>
        {!problem && <DownloadButton route={portalRoutes.eWayBill} request={{ id }} label={t('eWayBillFile')} />}
        <Button label={t('transport')} onPress={() => setEntering(true)} />
      </Inline>
      {entering && <TransportDialog document={document} onClose={() => setEntering(false)} />}
    </Section>
  );
}

/** The e-invoice and e-way bill of an invoice or a credit note. Show it to the document's seller only. */
export function PortalSections({ id }: { id: string }) {
  return (
    <Loaded query={useRead(portalRoutes.get, { id })}>
      {(document) => (
        <>
          <EInvoiceSection document={document} />
          <EWayBillSection document={document} />
        </>
      )}
    </Loaded>
  );
}
