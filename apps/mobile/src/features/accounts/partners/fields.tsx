import { orgRoutes, type Org } from '@dms/domain/accounts';
import { stateNames } from '@dms/domain/core';
import { useWatch, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import { useCommonText, useRead } from '../../../platform';
import {
  AddressFields,
  Chip,
  Chips,
  Columns,
  CountField,
  Fact,
  MoneyField,
  Stack,
  StateField,
  TextField,
  useDebounced,
  type Form,
  type Option,
} from '../../../ui';
import { useText } from './strings';

/** For fields that several forms share under the same names. */
const fieldOf = <Values extends FieldValues>(form: Form<Values>, name: string) => ({
  form,
  name: name as Path<Values>,
});

export const partnerOption = ({ id, name, territory, address }: Org): Option => ({
  value: id,
  label: name,
  detail: territory ?? address?.city,
});

const TERRITORIES_OFFERED = 6;

/** Free text, with the territories already in use a tap away. */
export function TerritoryField<Values extends FieldValues>({ form }: { form: Form<Values> }) {
  const t = useText();
  const { name } = fieldOf(form, 'territory');
  const typed = String(useWatch({ control: form.control, name }) ?? '').trim();
  const q = useDebounced(typed);
  const known = useRead(orgRoutes.territories, { q, limit: TERRITORIES_OFFERED }, { keepPrevious: true }).data?.items;
  const choose = (territory: string) =>
    form.setValue(name, territory as PathValue<Values, Path<Values>>, { shouldDirty: true });
  return (
    <Stack gap="none">
      <TextField
        form={form}
        name={name}
        label={t('territory')}
        hint={t('territoryHint')}
        optional
        autoCapitalize="words"
      />
      <Chips>
        {known?.map((territory) => (
          <Chip
            key={territory.name}
            label={territory.name}
            selected={territory.name === typed}
            onPress={() => choose(territory.name)}
          />
        ))}
      </Chips>
    </Stack>
  );
}

export function DetailFields<Values extends FieldValues>({
  form,
  withTerritory,
}: {
  form: Form<Values>;
  withTerritory: boolean;
}) {
  const t = useText();
  const common = useCommonText();
  return (
    <>
      <TextField {...fieldOf(form, 'name')} label={common('name')} autoCapitalize="words" />
      <StateField {...fieldOf(form, 'stateCode')} />
      {withTerritory && <TerritoryField form={form} />}
      <TextField {...fieldOf(form, 'phone')} label={t('phone')} optional inputMode="tel" maxLength={20} />
      <TextField
        {...fieldOf(form, 'gstin')}
        label={t('gstin')}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={15}
      />
      <AddressFields {...fieldOf(form, 'address')} optional />
    </>
  );
}

export function CreditFields<Values extends FieldValues>({ form }: { form: Form<Values> }) {
  const t = useText();
  return (
    <Columns min={180}>
      <MoneyField {...fieldOf(form, 'creditLimit')} label={t('creditLimit')} hint={t('creditLimitHint')} />
      <CountField {...fieldOf(form, 'creditDays')} label={t('creditDays')} />
    </Columns>
  );
}

export type Details = Pick<Org, 'name' | 'stateCode' | 'territory' | 'gstin' | 'address' | 'phone'>;

/** What `DetailFields` starts with. */
export const detailsOf = ({ name, stateCode, territory, gstin, address, phone }: Partial<Details>) => ({
  name: name ?? '',
  stateCode: stateCode ?? undefined,
  territory: territory ?? '',
  gstin: gstin ?? '',
  phone: phone ?? '',
  address: address ?? { line: '', city: '', pin: '' },
});

export function DetailFacts({ of }: { of: Details & Pick<Org, 'type' | 'sellerName'> }) {
  const t = useText();
  const common = useCommonText();
  const { type, sellerName, territory, phone, gstin, address, stateCode } = of;
  return (
    <>
      <Fact label={t('type')} value={type !== 'company' && common(type)} />
      <Fact label={common('seller')} value={sellerName} />
      <Fact label={t('territory')} value={territory} />
      <Fact label={t('phone')} value={phone} />
      <Fact label={t('gstin')} value={gstin} />
      <Fact label={t('address')} value={address && `${address.line}, ${address.city} ${address.pin}`} />
      <Fact label={t('state')} value={stateCode && stateNames[stateCode]} />
    </>
  );
}
