import { useCommonText } from '../../platform';
import { Button, Field, Inline } from '../../ui';
import { useText } from './strings';
import { UploadButtons } from './UploadButtons';
import { UploadThumbnail } from './UploadThumbnail';

interface Props {
  label: string;
  hint?: string;
  optional?: boolean;
  error?: string;
  /** An upload's id. */
  value: string | null | undefined;
  onChange(uploadId: string | null): void;
}

export function PhotoField({ value, onChange, ...labels }: Props) {
  const t = useText();
  const common = useCommonText();
  const name = labels.label;
  return (
    <Field {...labels}>
      {value ? (
        <Inline>
          <UploadThumbnail id={value} name={name} size={96} />
          <Button
            kind="text"
            label={common('remove')}
            spoken={t('removeNamed', { name })}
            onPress={() => onChange(null)}
          />
        </Inline>
      ) : (
        <UploadButtons kind="image" onUploaded={({ id }) => onChange(id)} />
      )}
    </Field>
  );
}
