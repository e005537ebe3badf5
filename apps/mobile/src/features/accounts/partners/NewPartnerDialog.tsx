import {
  DEFAULT_CREDIT_DAYS,
  gstinFitsState,
  newPartner,
  orgRoutes,
  proposalRoutes,
  type Proposal,
} from '@dms/domain/accounts';
import { partnerTypes, sellerTypeOf, type PartnerType } from '@dms/domain/core';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { call, navigate, useCommonText, useMe } from '../../../platform';
import { CheckboxField, ChoiceField, FormDialog, labelled, RecordField, useSchemaForm } from '../../../ui';
import { CreditFields, DetailFields, detailsOf, partnerOption } from './fields';
import { useText } from './strings';

const schema = newPartner.superRefine(gstinFitsState);

interface Props {
  type: PartnerType;
  /** Fills the form, and is approved by it. */
  proposal?: Proposal;
  onClose(): void;
}

export function NewPartnerDialog({ type: initialType, proposal, onClose }: Props) {
  const t = useText();
  const common = useCommonText();
  const { orgId: companyId, org: company } = useMe();
  const form = useSchemaForm(schema, {
    defaults: {
      ...detailsOf(proposal ?? { stateCode: company.stateCode }),
      type: initialType,
      parentOrgId: proposal?.parentOrgId ?? (initialType === 'superStockist' ? companyId : ''),
      // A limit of 0 would refuse the shop's first order, so the admin has to type it.
      creditLimit: proposal?.creditLimit || undefined,
      creditDays: proposal?.creditDays ?? DEFAULT_CREDIT_DAYS,
      kycVerified: false,
    },
    send: (partner) =>
      proposal ? call(proposalRoutes.approve, { ...partner, id: proposal.id }) : call(orgRoutes.create, partner),
    success: t('added'),
    onDone({ id }) {
      onClose();
      navigate('Partner', { id });
    },
  });
  const { control, subscribe, setValue } = form;
  const type = useWatch({ control, name: 'type' });
  useEffect(() => {
    let tier = initialType;
    return subscribe({
      name: 'type',
      formState: { values: true },
      callback({ values }) {
        if (values.type === tier) return;
        tier = values.type;
        setValue('parentOrgId', tier === 'superStockist' ? companyId : '');
      },
    });
  }, [subscribe, setValue, initialType, companyId]);

  const types = labelled(partnerTypes, common);
  return (
    <FormDialog form={form} title={t('addPartner')} label={common(proposal ? 'approve' : 'add')} onClose={onClose}>
      {!proposal && <ChoiceField form={form} name="type" label={t('type')} options={types} />}
      {type !== 'superStockist' && (
        <RecordField
          form={form}
          name="parentOrgId"
          label={common('seller')}
          route={orgRoutes.list}
          request={{ type: sellerTypeOf[type] }}
          optionOf={partnerOption}
          known={proposal?.parentOrgId ? [{ value: proposal.parentOrgId, label: proposal.sellerName ?? '' }] : []}
        />
      )}
      <DetailFields form={form} withTerritory />
      <CreditFields form={form} />
      <CheckboxField form={form} name="kycVerified" label={t('verified')} hint={t('verifiedHint')} />
    </FormDialog>
  );
}
