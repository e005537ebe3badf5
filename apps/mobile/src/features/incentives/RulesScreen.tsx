import { incentiveRuleRoutes, slabsInWords, type IncentiveRule } from '@dms/domain/incentives';
import { useState } from 'react';
import { useCommand, useCommonText, useFormat, useMe, useRead } from '../../platform';
import { Button, confirm, Inline, RecordList } from '../../ui';
import { RuleDialog } from './RuleDialog';
import { useText } from './strings';

function EditDialog({ id, onClose }: { id: string; onClose(): void }) {
  const { data: rule, isFetchedAfterMount } = useRead(incentiveRuleRoutes.get, { id }, { staleTime: 0 });
  return rule && isFetchedAfterMount && <RuleDialog rule={rule} onClose={onClose} />;
}

export default function RulesScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { staff } = useMe();
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState<string>();
  const withdraw = useCommand(incentiveRuleRoutes.withdraw);
  const ask = async ({ id, name }: IncentiveRule) =>
    (await confirm({ title: name, message: t('withdrawHint'), action: t('withdraw'), danger: true })) &&
    withdraw.run({ id });
  return (
    <>
      <RecordList
        name="incentive-rules"
        exportAs="incentive-rules"
        route={incentiveRuleRoutes.list}
        columns={[
          { title: common('name'), cell: (rule) => rule.name },
          { title: t('tiers'), cell: (rule) => rule.orgTypes.map((tier) => common(tier)).join(', ') },
          {
            title: t('month'),
            cell: (rule) =>
              rule.lastPeriod
                ? `${f.period(rule.firstPeriod)} – ${f.period(rule.lastPeriod)}`
                : t('since', { month: f.period(rule.firstPeriod) }),
          },
          {
            title: t('slabs'),
            flex: 2,
            phone: 'below',
            cell: (rule) => f.phrase(slabsInWords(rule.slabs)),
          },
          {
            title: '',
            phone: 'below',
            width: 220,
            cell: (rule) =>
              !staff &&
              rule.state !== 'ended' && (
                <Inline wrap>
                  <Button kind="text" flush label={common('edit')} needsNetwork onPress={() => setEditing(rule.id)} />
                  <Button kind="text" flush danger label={t('withdraw')} needsNetwork onPress={() => ask(rule)} />
                </Inline>
              ),
          },
        ]}
        actions={[!staff && { label: t('addRule'), kind: 'next', onPress: () => setAdding(true) }]}
        empty={{ title: t('noRules'), message: t('noRulesHint') }}
      />
      {adding && <RuleDialog onClose={() => setAdding(false)} />}
      {editing && <EditDialog id={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
