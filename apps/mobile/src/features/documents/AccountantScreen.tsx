import { bookRoutes, gstr1Sections, type NetTrade } from '@dms/domain/accounting';
import { amountOf, taxOf } from '@dms/domain/pricing';
import { useState } from 'react';
import { navigate, useCommonText, useDownload, useFormat, useMe, useRead } from '../../platform';
import { Banner, Board, Columns, Fact, Loaded, OptionsDialog, Row, Screen, Section, Text } from '../../ui';
import { PeriodChooser, thisMonth, type Days } from './PeriodChooser';
import { DownloadButton } from './PrintButton';
import { useText } from './strings';

function Totals({ title, trade }: { title: string; trade: NetTrade }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  return (
    <Section title={title}>
      <Fact label={t('taxable')} value={f.rupees(trade.taxable)} />
      {(['cgst', 'sgst', 'igst'] as const).map((tax) => (
        <Fact key={tax} label={tax.toUpperCase()} value={f.rupees(trade[tax])} />
      ))}
      <Fact strong label={common('total')} value={f.rupees(amountOf(trade))} />
    </Section>
  );
}

function FileRow({ name, days }: { name: 'tally' | 'gstr1'; days: Days }) {
  const t = useText();
  const spoken = t('downloadNamed', { name: t(name) });
  return (
    <Row
      title={t(name)}
      subtitle={t(`${name}Hint`)}
      value={
        <DownloadButton
          kind={name === 'tally' ? 'next' : 'outlined'}
          route={bookRoutes[name]}
          request={days}
          spoken={spoken}
        />
      }
    />
  );
}

function Files({ days, sells }: { days: Days; sells: boolean }) {
  const t = useText();
  const gstr1 = useDownload(bookRoutes.gstr1);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Section title={t('files')} flush>
        <FileRow name="tally" days={days} />
        {sells && <FileRow name="gstr1" days={days} />}
        {sells && <Row title={t('oneSection')} onPress={() => setChoosing(true)} />}
        {sells && (
          <Row title={t('portals')} subtitle={t('portalsHint')} onPress={() => navigate('TaxDocuments', days)} />
        )}
      </Section>
      {choosing && (
        <OptionsDialog
          title={t('oneSection')}
          options={gstr1Sections.map((value) => ({ value, label: value.toUpperCase(), detail: t(value) }))}
          selected={[]}
          onPick={(section) => gstr1.run({ ...days, section })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export default function AccountantScreen() {
  const t = useText();
  const f = useFormat();
  const sells = useMe().role !== 'retailer';
  const [days, setDays] = useState(thisMonth);
  const query = useRead(bookRoutes.summary, days);
  return (
    <Screen query={query}>
      <PeriodChooser value={days} onChange={setDays} />
      <Loaded query={query}>
        {({ sales, purchases, productsWithoutHsn }) => {
          const headline = sells ? sales : purchases;
          return (
            <>
              <Board
                label={t(sells ? 'gstOnSales' : 'gstOnPurchases')}
                value={f.rupees(taxOf(headline))}
                note={t('documents', { count: headline.documents })}
              />
              {productsWithoutHsn > 0 && (
                <Banner
                  tone="warn"
                  message={t('withoutHsn', { count: productsWithoutHsn })}
                  detail={t('withoutHsnHint')}
                />
              )}
              <Files days={days} sells={sells} />
              <Columns min={280} gap="lg">
                {sells && <Totals title={t('sales')} trade={sales} />}
                {(!sells || purchases.documents > 0) && <Totals title={t('purchases')} trade={purchases} />}
              </Columns>
              <Text variant="small">{t('untried')}</Text>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
