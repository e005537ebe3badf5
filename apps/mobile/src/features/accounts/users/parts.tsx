import { userStatusNames, type User, type UserStatus } from '@dms/domain/accounts';
import type { Role } from '@dms/domain/core';
import type { FieldValues, Path } from 'react-hook-form';
import { useCommonText, useFormat } from '../../../platform';
import { Shield, CheckboxField, TextField, type Form, type Tone } from '../../../ui';
import { TerritoryField } from '../partners/fields';
import { useText } from './strings';

const tones: Record<UserStatus, Tone> = {
  active: 'good',
  deactivated: 'muted',
  deletionRequested: 'warn',
  erased: 'muted',
};

export function UserShield({ status }: { status: UserStatus }) {
  return <Shield tone={tones[status]} label={useFormat().phrase(userStatusNames[status])} />;
}

export function useRoleName() {
  const t = useText();
  const common = useCommonText();
  return ({ role, staff }: Pick<User, 'role' | 'staff'>) =>
    staff ? t('staffOf', { role: common(role) }) : common(role);
}

/** An erased user's ID is only a filler that keeps the column unique. */
export const loginOf = ({ status, login }: User) => (status === 'erased' ? undefined : login);

export function PersonFields<Values extends FieldValues>({ form, role }: { form: Form<Values>; role: Role }) {
  const t = useText();
  const common = useCommonText();
  const field = (name: string) => ({ form, name: name as Path<Values> });
  const exact = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;
  return (
    <>
      <TextField {...field('name')} label={common('name')} autoCapitalize="words" />
      <TextField {...field('login')} {...exact} label={t('login')} hint={t('loginHint')} />
      <TextField {...field('email')} {...exact} label={t('email')} optional inputMode="email" />
      {role === 'salesRep' ? (
        <TerritoryField form={form} />
      ) : (
        <CheckboxField {...field('staff')} label={t('staff')} hint={t('staffHint')} />
      )}
    </>
  );
}
