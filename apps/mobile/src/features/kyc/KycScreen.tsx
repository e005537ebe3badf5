import { kycRoutes, type KycRecord } from '@dms/domain/kyc';
import { useState } from 'react';
import { useMe, useRead, type ReadState } from '../../platform';
import { Actions, Banner, Board, Button, Loaded, Row, Screen, Section, Text } from '../../ui';
import { KycForm } from './KycForm';
import { KycShield } from './KycShield';
import { BusinessFacts, DocumentShield } from './parts';
import { useText } from './strings';

function Status({ record: { status, reason } }: { record: KycRecord }) {
  const t = useText();
  return (
    <>
      <Board value={<Text variant="title">{t(status)}</Text>} aside={<KycShield status={status} />}>
        <Text variant="small">{t(`${status}Hint`)}</Text>
      </Board>
      {status === 'Rejected' && reason ? <Banner tone="bad" message={reason} /> : null}
    </>
  );
}

function OwnKyc({ record, query }: { record: KycRecord; query: ReadState }) {
  const t = useText();
  const { staff } = useMe();
  const [correctingVersion, setCorrectingVersion] = useState<number>();
  const isWanted = record.status === 'Draft' || record.status === 'Rejected';
  if (!staff && (isWanted || correctingVersion === record.version)) {
    return (
      <KycForm record={record} query={query}>
        <Status record={record} />
      </KycForm>
    );
  }
  const correct = !staff && record.status === 'Submitted' && (
    <Actions>
      <Button label={t('correct')} onPress={() => setCorrectingVersion(record.version)} />
    </Actions>
  );
  return (
    <Screen width="form" query={query} footer={correct}>
      <Status record={record} />
      {isWanted && <Banner message={t('ownerSubmits')} />}
      {record.docs.length > 0 && (
        <Section title={t('documents')} flush>
          {record.docs.map(({ id, type, name, state }) => (
            <Row key={id} title={t(type)} subtitle={name} status={<DocumentShield state={state} />} />
          ))}
        </Section>
      )}
      <BusinessFacts record={record} />
    </Screen>
  );
}

export default function KycScreen() {
  const query = useRead(kycRoutes.own, {});
  return <Loaded query={query}>{(record) => <OwnKyc record={record} query={query} />}</Loaded>;
}
