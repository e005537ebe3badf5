import { mdiShareVariantOutline } from '@mdi/js';
import { shareText, useCommonText, useMe } from '../../../platform';
import { Actions, Banner, Button, Dialog, Fact, Text } from '../../../ui';
import { useText } from './strings';

export interface Credentials {
  name: string;
  login: string;
  password: string;
}

export function CredentialsDialog({ name, login, password, onClose }: Credentials & { onClose(): void }) {
  const t = useText();
  const common = useCommonText();
  const company = useMe().org.name;
  const footer = (
    <Actions>
      <Button
        icon={mdiShareVariantOutline}
        label={common('share')}
        onPress={() => shareText(t('message', { company, login, password }))}
      />
      <Button kind="next" label={common('done')} onPress={onClose} />
    </Actions>
  );
  return (
    <Dialog title={t('handOver', { name })} onClose={onClose} footer={footer}>
      <Fact label={t('login')} value={login} />
      <Fact
        label={t('password')}
        value={
          <Text variant="title" selectable testID="password">
            {password}
          </Text>
        }
      />
      <Banner tone="warn" message={t('shownOnce')} detail={t('mustChange')} />
    </Dialog>
  );
}
