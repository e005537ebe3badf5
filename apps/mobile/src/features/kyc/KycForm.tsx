import { isPan, type Request } from '@dms/domain/core';
import { kycDocumentTypes, kycRoutes, MAX_KYC_DOCUMENTS, type KycRecord } from '@dms/domain/kyc';
import type { Upload } from '@dms/domain/uploads';
import { mdiClose } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useCommonText, type ReadState } from '../../platform';
import {
  AddressFields,
  IconButton,
  Inline,
  Screen,
  Section,
  Select,
  Stack,
  Submit,
  Text,
  TextField,
  useCommandForm,
  useField,
  type Form,
} from '../../ui';
import { UploadButtons, UploadThumbnail } from '../uploads';
import { DocumentShield } from './parts';
import { useText } from './strings';

type Values = Request<typeof kycRoutes.submit>;
type Chosen = Values['docs'][number];

function DocumentsField({ form, record }: { form: Form<Values>; record: KycRecord }) {
  const t = useText();
  const { value, onChange, error } = useField<Chosen[], Values>(form, 'docs');
  const [files, setFiles] = useState<Upload[]>(record.docs);
  const docs = value ?? [];
  const types = kycDocumentTypes.map((type) => ({ value: type, label: t(type) }));

  function attach(file: Upload) {
    // Read afresh: the list may have changed while the file was on its way.
    const { docs: present, taxId } = form.getValues();
    const likely = isPan(taxId.toUpperCase()) ? 'panCard' : 'gstCertificate';
    setFiles((known) => [...known, file]);
    onChange([...present, { type: present.some(({ type }) => type === likely) ? 'other' : likely, uploadId: file.id }]);
  }

  return (
    <Section title={t('documents')}>
      {docs.map((doc) => {
        const file = files.find(({ id }) => id === doc.uploadId);
        const retype = (type: string) =>
          onChange(docs.map((other) => (other === doc ? { ...doc, type: type as Chosen['type'] } : other)));
        return (
          file && (
            <Stack key={file.id} gap="sm">
              <Inline gap="md">
                <UploadThumbnail {...file} size={56} />
                <Stack grow gap="xs">
                  <Text numberOfLines={1}>{file.name}</Text>
                  <DocumentShield state={record.docs.find(({ id }) => id === file.id)?.state} />
                </Stack>
                <IconButton
                  icon={mdiClose}
                  label={t('removeNamed', { name: file.name })}
                  onPress={() => onChange(docs.filter((other) => other !== doc))}
                />
              </Inline>
              <Select label={t('documentType')} options={types} value={doc.type} onChange={retype} />
            </Stack>
          )
        );
      })}
      {docs.length < MAX_KYC_DOCUMENTS && <UploadButtons kind="document" onUploaded={attach} />}
      <Text variant="small" tone={error ? 'bad' : 'muted'} role={error ? 'alert' : undefined}>
        {error ?? t('documentsHint')}
      </Text>
    </Section>
  );
}

export function KycForm({ record, query, children }: { record: KycRecord; query: ReadState; children: ReactNode }) {
  const t = useText();
  const common = useCommonText();
  const takesPan = record.orgType === 'retailer' && !record.gstin;
  const form = useCommandForm(kycRoutes.submit, {
    defaults: {
      businessName: record.businessName,
      taxId: record.taxId ?? '',
      address: record.address ?? { line: '', city: '', pin: '' },
      docs: record.docs.map(({ id, type }) => ({ type, uploadId: id })),
    },
    success: t('submitted'),
  });
  return (
    <Screen width="form" query={query} footer={<Submit form={form} label={common('submit')} />}>
      {children}
      <Section title={t('business')}>
        <TextField
          form={form}
          name="businessName"
          label={t('businessName')}
          hint={t('businessNameHint')}
          autoCapitalize="words"
        />
        <TextField
          form={form}
          name="taxId"
          label={t(takesPan ? 'taxId' : 'gstin')}
          hint={takesPan ? t('panHint') : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={15}
        />
        <AddressFields form={form} name="address" />
      </Section>
      <DocumentsField form={form} record={record} />
    </Screen>
  );
}
