import { kycRoutes, type KycRecord } from '@dms/domain/kyc';
import { useState } from 'react';
import { useCommand, useCommonText, useMe, useParams, useRead, type ReadState } from '../../platform';
import { Actions, askReason, Banner, Board, Button, Checkbox, Loaded, Screen, Section, Text } from '../../ui';
import { UploadViewer } from '../uploads';
import { KycShield } from './KycShield';
import { BusinessFacts, ChangesOnApproval, DocumentShield } from './parts';
import { useText } from './strings';

interface DecisionProps {
  record: KycRecord;
  rejectedDocIds: string[];
}

/** Each question holds the version that was on screen when it opened, so a later change is refused. */
function Decisions({ record: { orgId, version, status }, rejectedDocIds }: DecisionProps) {
  const t = useText();
  const common = useCommonText();
  const approve = useCommand(kycRoutes.approve, { success: t('approved') });
  const reject = useCommand(kycRoutes.reject, { success: t('rejected') });
  const verify = useCommand(kycRoutes.verifyOnPaper, { success: t('approved') });

  const askToApprove = () =>
    askReason({
      title: t('approveTitle'),
      message: t('partnerReadsReason'),
      action: common('approve'),
      suggestions: [t('approveReason')],
      submit: (reason) => approve.send({ orgId, version, reason }),
    });
  const askToReject = () =>
    askReason({
      title: t('rejectTitle'),
      message: t(status === 'Approved' ? 'withdrawHint' : 'partnerReadsReason'),
      action: common('reject'),
      danger: true,
      suggestions: [t('unreadable'), t('mismatch')],
      submit: (reason) => reject.send({ orgId, version, reason, rejectedDocIds }),
    });
  const askToVerify = () =>
    askReason({
      title: t('onPaperTitle'),
      message: t('onPaperHint'),
      action: common('approve'),
      suggestions: [t('onPaperReason')],
      submit: (reason) => verify.send({ orgId, version, reason }),
    });

  return (
    <Actions>
      {status === 'Submitted' ? (
        <>
          <Button danger needsNetwork label={common('reject')} onPress={askToReject} />
          <Button
            kind="next"
            needsNetwork
            label={common('approve')}
            disabled={rejectedDocIds.length > 0}
            onPress={askToApprove}
          />
        </>
      ) : status === 'Approved' ? (
        <Button danger needsNetwork label={t('withdraw')} onPress={askToReject} />
      ) : (
        <Button needsNetwork label={t('markOnPaper')} onPress={askToVerify} />
      )}
    </Actions>
  );
}

function Review({ latest, query }: { latest: KycRecord; query: ReadState }) {
  const t = useText();
  const common = useCommonText();
  const { staff } = useMe();
  const [opened, setOpened] = useState(latest);
  const [ticked, setTicked] = useState<string[]>([]);
  // A resubmission must not slip in under an admin who has just read the earlier one.
  const isBehind = opened.status === 'Submitted' && latest.status === 'Submitted' && latest.version !== opened.version;
  if (!isBehind && opened !== latest) setOpened(latest);

  const { status, orgName, docs, reason } = opened;
  const decides = !staff && status === 'Submitted';
  const rejectedDocIds = docs.map(({ id }) => id).filter((id) => ticked.includes(id));
  const footer = isBehind ? (
    <Banner
      tone="warn"
      message={t('changed')}
      action={<Button kind="text" label={t('showLatest')} onPress={() => setOpened(latest)} />}
    />
  ) : (
    !staff && <Decisions record={opened} rejectedDocIds={rejectedDocIds} />
  );
  return (
    <Screen query={query} footer={footer}>
      <Board
        label={common(opened.orgType)}
        value={<Text variant="title">{orgName}</Text>}
        note={status === 'Draft' ? t('notSubmitted') : reason}
        aside={<KycShield status={status} />}
      />
      {decides && <ChangesOnApproval record={opened} />}
      <BusinessFacts record={opened} />
      {docs.map((doc) => (
        <Section key={doc.id} title={t(doc.type)} action={<DocumentShield state={doc.state} />}>
          <UploadViewer file={doc} />
          {decides && (
            <Checkbox
              label={t('askToReplace')}
              checked={ticked.includes(doc.id)}
              onChange={(checked) => setTicked(checked ? [...ticked, doc.id] : ticked.filter((id) => id !== doc.id))}
            />
          )}
        </Section>
      ))}
    </Screen>
  );
}

export function KycReview({ orgId }: { orgId: string }) {
  // Other people's papers are not kept on the device.
  const query = useRead(kycRoutes.get, { orgId }, { persist: false });
  return <Loaded query={query}>{(record) => <Review latest={record} query={query} />}</Loaded>;
}

export default function KycReviewScreen() {
  return <KycReview orgId={useParams<'KycReview'>().orgId} />;
}
