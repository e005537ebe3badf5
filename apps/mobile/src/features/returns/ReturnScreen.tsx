import { documentRoutes } from '@dms/domain/documents';
import { returnRoutes, returnStatusNames, type ReturnDetail, type ReturnStatus } from '@dms/domain/returns';
import { mdiQrcode, mdiReceiptTextOutline } from '@mdi/js';
import {
  navigate,
  useCommand,
  useCommonText,
  useFormat,
  useMe,
  useParams,
  useRead,
  type ReadState,
} from '../../platform';
import {
  Actions,
  askReason,
  Board,
  Button,
  confirm,
  LinesList,
  Loaded,
  Row,
  Section,
  Shield,
  Stack,
  type Column,
} from '../../ui';
import { useGoodsColumns } from '../deliveries';
import { PrintButton } from '../documents';
import { useText } from './strings';
import { useReturnLines, type EditableLine } from './useReturnLines';

const tones = { Requested: 'warn', Accepted: 'good', Rejected: 'bad', Withdrawn: 'muted' } as const;

export function ReturnShield({ status }: { status: ReturnStatus }) {
  return <Shield tone={tones[status]} label={useFormat().phrase(returnStatusNames[status])} />;
}

function Answers({ id, edited: { lines, areValid } }: { id: string; edited: ReturnType<typeof useReturnLines> }) {
  const t = useText();
  const common = useCommonText();
  const accept = useCommand(returnRoutes.accept, {
    success: ({ creditNoteNumber }) => t('credited', { number: creditNoteNumber ?? '' }),
  });
  const reject = useCommand(returnRoutes.reject);
  const askWhyNot = () =>
    askReason({
      title: common('reject'),
      action: common('reject'),
      danger: true,
      submit: (reason) => reject.send({ id, reason }),
    });
  async function askToAccept() {
    if (areValid() && (await confirm({ title: t('accept'), message: t('acceptAsk'), action: t('credit') })))
      await accept.run({ id, lines });
  }
  return (
    <>
      <Button danger needsNetwork label={common('reject')} onPress={askWhyNot} />
      <Button
        kind="next"
        needsNetwork
        label={t('accept')}
        disabled={lines.length === 0}
        loading={accept.pending}
        onPress={askToAccept}
      />
    </>
  );
}

function Return({ goodsReturn, query }: { goodsReturn: ReturnDetail; query: ReadState }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { orgId, staff } = useMe();
  const { id, status, invoiceId, creditNoteId, answer } = goodsReturn;
  const isSeller = goodsReturn.sellerOrgId === orgId;
  const mayAnswer = status === 'Requested' && isSeller && !staff;
  const mayWithdraw = status === 'Requested' && goodsReturn.buyerOrgId === orgId;
  const lines = goodsReturn.lines.map((line, index): EditableLine => ({ ...line, key: String(index), most: line.qty }));
  const edited = useReturnLines(lines);
  const withdraw = useCommand(returnRoutes.withdraw);
  const pieces = (line: EditableLine) => f.pieces(line.most, line.caseSize);
  const price: Column<EditableLine> = {
    title: t('price'),
    cell: (line) => f.rupees(line.price ?? 0),
    phone: 'fact',
    align: 'right',
  };
  const counts: Column<EditableLine>[] = mayAnswer
    ? [{ title: t('asked'), cell: pieces, phone: 'fact', align: 'right' }, ...edited.columns]
    : [
        { title: t('condition'), cell: (line) => t(line.condition) },
        { title: common('quantity'), cell: pieces, phone: 'value', align: 'right' },
      ];
  return (
    <LinesList
      title={goodsReturn.number}
      query={query}
      items={lines}
      keyOf={({ key }) => key}
      header={
        <Stack>
          <Board
            label={`${goodsReturn.buyerName} → ${goodsReturn.sellerName}`}
            value={f.rupees(goodsReturn.amount)}
            note={mayAnswer ? t('acceptHint') : f.instant(goodsReturn.at)}
            aside={<ReturnShield status={status} />}
          />
          <Section flush>
            <Row title={goodsReturn.reason} subtitle={common('reason')} />
            {answer ? <Row title={answer} subtitle={t('sellersAnswer')} /> : null}
            <Row
              title={goodsReturn.billNumber}
              subtitle={[f.date(goodsReturn.billDate), !invoiceId && t('earlier')].filter(Boolean).join(' · ')}
              icon={mdiReceiptTextOutline}
              onPress={invoiceId ? () => navigate('Invoice', { id: invoiceId }) : undefined}
            />
            {creditNoteId ? (
              <Row
                title={goodsReturn.creditNoteNumber}
                subtitle={t('creditNote')}
                icon={isSeller ? mdiQrcode : mdiReceiptTextOutline}
                onPress={isSeller ? () => navigate('TaxDocument', { id: creditNoteId }) : undefined}
              />
            ) : null}
          </Section>
        </Stack>
      }
      columns={[...useGoodsColumns(lines), ...(invoiceId ? [] : [price]), ...counts]}
      footer={
        (mayAnswer || mayWithdraw || creditNoteId !== null) && (
          <Actions>
            {mayAnswer && <Answers id={id} edited={edited} />}
            {mayWithdraw && (
              <Button
                needsNetwork
                label={t('withdraw')}
                loading={withdraw.pending}
                onPress={() => withdraw.run({ id })}
              />
            )}
            {creditNoteId ? (
              <PrintButton kind="next" route={documentRoutes.creditNote} request={{ id: creditNoteId }} />
            ) : null}
          </Actions>
        )
      }
    />
  );
}

export function ReturnView({ id }: { id: string }) {
  const query = useRead(returnRoutes.get, { id });
  return <Loaded query={query}>{(goodsReturn) => <Return goodsReturn={goodsReturn} query={query} />}</Loaded>;
}

export default function ReturnScreen() {
  return <ReturnView id={useParams<'Return'>().id} />;
}
