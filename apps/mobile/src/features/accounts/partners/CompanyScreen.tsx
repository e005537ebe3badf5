import { orgRoutes } from '@dms/domain/accounts';
import { mdiBankOutline } from '@mdi/js';
import { navigate, useCanOpen, useCommonText, useMe, useRead } from '../../../platform';
import { Board, Loaded, Row, Screen, Section } from '../../../ui';
import { LoginsSection } from '../users/LoginsSection';
import { DetailsSection } from './DetailsSection';
import { useText } from './strings';

export default function CompanyScreen() {
  const t = useText();
  const common = useCommonText();
  const canOpen = useCanOpen();
  const query = useRead(orgRoutes.get, { id: useMe().orgId });
  return (
    <Loaded query={query}>
      {(company) => (
        <Screen query={query} width="form">
          <Board label={common('company')} value={company.name} />
          <DetailsSection org={company} />
          {canOpen('BillingSettings') && (
            <Section flush>
              <Row title={t('billing')} icon={mdiBankOutline} onPress={() => navigate('BillingSettings')} />
            </Section>
          )}
          <LoginsSection org={company} />
        </Screen>
      )}
    </Loaded>
  );
}
