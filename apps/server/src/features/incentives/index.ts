import { orgTypeNames } from '@dms/domain/accounts';
import { phrase, type PartnerType } from '@dms/domain/core';
import { incentiveRoutes, incentiveRuleRoutes, incentiveStatusNames, slabsInWords } from '@dms/domain/incentives';
import { command, listExport, query, type Feature } from '../../platform/commands';
import { approveIncentive, approveMonth, payIncentive, payMonth } from './approve-and-pay';
import { incentiveChecks } from './checks';
import { trackProgress } from './progress';
import { getIncentive, listIncentives, summariseIncentives } from './read-incentives';
import { createRule, getRule, listRules, replaceRule, withdrawRule } from './rules';

function tiersInWords(tiers: PartnerType[]) {
  const names = tiers.map((tier) => orgTypeNames[tier]);
  return phrase(names.map(({ en }) => en).join(', '), names.map(({ hi }) => hi).join(', '));
}

export const incentives: Feature = {
  endpoints: [
    query(incentiveRuleRoutes.list, listRules),
    query(incentiveRuleRoutes.get, getRule),
    command(incentiveRuleRoutes.create, createRule),
    command(incentiveRuleRoutes.replace, replaceRule),
    command(incentiveRuleRoutes.withdraw, async (tx, rule) => withdrawRule(tx, rule).then(() => ({}))),
    query(incentiveRoutes.list, listIncentives),
    query(incentiveRoutes.summary, summariseIncentives),
    query(incentiveRoutes.get, getIncentive),
    command(incentiveRoutes.approve, approveIncentive),
    command(incentiveRoutes.pay, payIncentive),
    command(incentiveRoutes.approveMonth, approveMonth),
    command(incentiveRoutes.payMonth, payMonth),
  ],
  reactions: trackProgress,
  checks: incentiveChecks,
  listExports: [
    listExport('incentive-rules', incentiveRuleRoutes.list, listRules, [
      { header: phrase('Name', 'नाम'), kind: 'text', value: (rule) => rule.name },
      { header: phrase('For', 'किसके लिए'), kind: 'text', value: (rule) => tiersInWords(rule.orgTypes) },
      { header: phrase('First month', 'पहला महीना'), kind: 'text', value: (rule) => rule.firstPeriod },
      { header: phrase('Last month', 'आख़िरी महीना'), kind: 'text', value: (rule) => rule.lastPeriod },
      { header: phrase('Slabs', 'स्लैब'), kind: 'text', value: (rule) => slabsInWords(rule.slabs) },
    ]),
    listExport('incentives', incentiveRoutes.list, listIncentives, [
      { header: phrase('Month', 'महीना'), kind: 'text', value: (incentive) => incentive.period },
      { header: phrase('Partner', 'पार्टनर'), kind: 'text', value: (incentive) => incentive.orgName },
      { header: phrase('Earned', 'अर्जित'), kind: 'money', value: (incentive) => incentive.earned },
      { header: phrase('Status', 'स्थिति'), kind: 'text', value: ({ status }) => incentiveStatusNames[status] },
      { header: phrase('Paid on', 'भुगतान की तारीख़'), kind: 'instant', value: (incentive) => incentive.paidAt },
      { header: phrase('Reference', 'संदर्भ'), kind: 'text', value: (incentive) => incentive.reference },
    ]),
  ],
};
