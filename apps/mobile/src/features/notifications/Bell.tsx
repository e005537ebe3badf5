import { mdiBellOutline } from '@mdi/js';
import { navigate } from '../../platform';
import { IconButton } from '../../ui';
import { useText } from './strings';
import { useUnread } from './useInbox';

export function Bell() {
  const t = useText();
  const count = useUnread()?.count ?? 0;
  const label = count > 0 ? t('bellUnread', { count }) : t('bell');
  return <IconButton icon={mdiBellOutline} label={label} badge={count} onPress={() => navigate('Inbox')} />;
}
