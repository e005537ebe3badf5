import { sessionRoutes, userRoutes } from '@dms/domain/accounts';
import { languages, type Language } from '@dms/domain/core';
import { mdiDeleteOutline, mdiKeyOutline, mdiLogout, mdiStoreOutline } from '@mdi/js';
import { useState } from 'react';
import {
  navigate,
  setLanguage,
  signOut,
  useCanOpen,
  useCommand,
  useCommonText,
  useFormat,
  useLanguage,
  useMe,
  useRead,
} from '../../../platform';
import { Board, Button, Chip, Chips, confirm, Dialog, Fact, Row, Screen, Section, Text } from '../../../ui';
import { ChangePasswordForm } from '../entry/ChangePasswordForm';
import { useRoleName } from '../users/parts';
import { useText as useUserText } from '../users/strings';
import { useText } from './strings';

/** Each in its own script, so that it can be found from any other. */
const languageNames: Record<Language, string> = { en: 'English', hi: 'हिंदी' };

function LanguageChoice() {
  const t = useText();
  const current = useLanguage();
  return (
    <Section title={t('language')}>
      <Chips role="radiogroup" aria-label={t('language')}>
        {languages.map((language) => (
          <Chip
            key={language}
            role="radio"
            label={languageNames[language]}
            selected={language === current}
            onPress={() => setLanguage(language)}
          />
        ))}
      </Chips>
    </Section>
  );
}

function Devices() {
  const t = useText();
  const f = useFormat();
  const sessions = useRead(sessionRoutes.list, {}).data?.items ?? [];
  if (sessions.length < 2) return null;
  return (
    <Section title={t('devices')}>
      {sessions.map(({ device, createdAt, current }, index) => (
        <Fact key={index} label={current ? t('thisDevice') : device || t('otherDevice')} value={f.instant(createdAt)} />
      ))}
      <Text variant="small" tone="muted">
        {t('devicesHint')}
      </Text>
    </Section>
  );
}

export default function ProfileScreen() {
  const t = useText();
  const user = useUserText();
  const common = useCommonText();
  const roleName = useRoleName();
  const canOpen = useCanOpen();
  const me = useMe();
  const [changingPassword, setChangingPassword] = useState(false);
  const closeDialog = () => setChangingPassword(false);
  const deletion = useCommand(userRoutes.requestDeletion, { success: t('requested'), onDone: signOut });

  async function askToSignOut() {
    if (await confirm({ title: t('signOutTitle'), message: t('signOutHint'), action: common('signOut') })) signOut();
  }

  async function askToDelete() {
    if (await confirm({ title: t('deleteTitle'), message: t('deleteHint'), action: t('delete'), danger: true }))
      await deletion.run({}, { refetch: false });
  }

  return (
    <Screen width="form">
      <Board label={roleName(me)} value={me.name} note={me.name !== me.org.name && me.org.name}>
        <Fact label={user('login')} value={me.login} />
        <Fact label={user('email')} value={me.email} />
        <Fact label={user('territory')} value={me.territory} />
      </Board>
      <LanguageChoice />
      <Section flush>
        {me.org.type !== 'company' && canOpen('Partner') && (
          <Row title={t('business')} icon={mdiStoreOutline} onPress={() => navigate('Partner', { id: me.orgId })} />
        )}
        <Row title={t('changePassword')} icon={mdiKeyOutline} onPress={() => setChangingPassword(true)} />
        <Row title={common('signOut')} icon={mdiLogout} onPress={askToSignOut} />
      </Section>
      <Devices />
      <Button
        kind="text"
        danger
        needsNetwork
        icon={mdiDeleteOutline}
        label={t('delete')}
        loading={deletion.pending}
        onPress={askToDelete}
      />
      {changingPassword && (
        <Dialog title={t('changePassword')} onClose={closeDialog}>
          <ChangePasswordForm onDone={closeDialog} />
        </Dialog>
      )}
    </Screen>
  );
}
