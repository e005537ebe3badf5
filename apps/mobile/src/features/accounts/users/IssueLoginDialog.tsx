import { orgRoutes, userRoutes, type Org } from '@dms/domain/accounts';
import { roles, type Role } from '@dms/domain/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { call, newKey, useCommonText, useMe } from '../../../platform';
import { ChoiceField, FormDialog, RecordField, TextField, useSchemaForm } from '../../../ui';
import { partnerOption } from '../partners/fields';
import { CredentialsDialog, type Credentials } from './CredentialsDialog';
import { PersonFields } from './parts';
import { useText } from './strings';

const atCompany = (role: Role) => role === 'admin' || role === 'salesRep';

/** The last twelve characters of a random UUID are all random. */
const suggestPassword = () => newKey().slice(-12);

// The company's own people need no partner chosen.
const schema = userRoutes.create.input.partial({ orgId: true });

interface Props {
  /** Without it, the admin chooses. */
  org?: Org;
  onClose(): void;
}

function LoginForm({ org, onClose, onIssued }: Props & { onIssued(credentials: Credentials): void }) {
  const t = useText();
  const common = useCommonText();
  const companyId = useMe().orgId;
  const [password] = useState(suggestPassword);
  const partnerRole = org?.type === 'company' ? undefined : org?.type;
  const form = useSchemaForm(schema, {
    defaults: { role: partnerRole ?? 'salesRep', orgId: org?.id, name: '', login: '', password, staff: false },
    async send({ orgId = '', territory, staff, ...person }) {
      const { role } = person;
      const powers = role === 'salesRep' ? { territory } : { staff };
      await call(userRoutes.create, { ...person, ...powers, orgId: atCompany(role) ? companyId : orgId });
      return person;
    },
    onDone: onIssued,
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const choices = (org ? roles.filter(atCompany) : roles).map((value) => ({ value, label: common(value) }));
  return (
    <FormDialog form={form} title={t('issue')} label={t('issue')} onClose={onClose}>
      {!partnerRole && <ChoiceField form={form} name="role" label={t('role')} options={choices} />}
      {!org && role !== 'admin' && role !== 'salesRep' && (
        <RecordField
          form={form}
          name="orgId"
          label={t('partner')}
          route={orgRoutes.list}
          request={{ type: role }}
          optionOf={partnerOption}
        />
      )}
      <PersonFields form={form} role={role} />
      <TextField
        form={form}
        name="password"
        label={t('firstPassword')}
        hint={t('mustChange')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
    </FormDialog>
  );
}

export function IssueLoginDialog(props: Props) {
  const [issued, setIssued] = useState<Credentials>();
  return issued ? (
    <CredentialsDialog {...issued} onClose={props.onClose} />
  ) : (
    <LoginForm {...props} onIssued={setIssued} />
  );
}
