import { firstRunSteps, importRoutes, type FirstRunStep } from '@dms/domain/imports';
import { mdiCheckCircle, mdiCircleOutline } from '@mdi/js';
import { navigate, useCommonText, useMe, useRead } from '../../platform';
import { Row, Section, Text } from '../../ui';
import { useText } from './strings';

const openers: Record<FirstRunStep, () => void> = {
  company: () => navigate('Company'),
  products: () => navigate('Import', { kind: 'products' }),
  partners: () => navigate('Import', { kind: 'partners' }),
  logins: () => navigate('Partners'),
  stock: () => navigate('Import', { kind: 'stock' }),
  order: () => navigate('Catalog'),
};

/** Leads the admin from an empty company to its first order, and then leaves. */
export function FirstRunChecklist() {
  const t = useText();
  const common = useCommonText();
  const { role, staff } = useMe();
  const done = useRead(importRoutes.firstRun, {}, { enabled: role === 'admin' && !staff }).data?.done;
  if (!done || done.includes('order')) return null;
  return (
    <Section
      flush
      title={t('getStarted')}
      action={<Text variant="small">{t('doneOf', { done: done.length, total: firstRunSteps.length })}</Text>}
    >
      {firstRunSteps.map((step) => (
        <Row
          key={step}
          icon={done.includes(step) ? mdiCheckCircle : mdiCircleOutline}
          title={t(`${step}Step`)}
          status={done.includes(step) && common('done')}
          onPress={openers[step]}
        />
      ))}
    </Section>
  );
}
