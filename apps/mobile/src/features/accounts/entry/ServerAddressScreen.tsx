import { useState } from 'react';
import { answersAt, parseServerAddress, setServerAddress } from '../../../platform';
import { Button, Field, Input } from '../../../ui';
import { EntryFrame } from './EntryFrame';
import { useText } from './strings';

export function ServerAddressScreen() {
  const t = useText();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<'needsHttps' | 'noServer'>();
  const [pending, setPending] = useState(false);

  async function connect() {
    const address = parseServerAddress(typed);
    if (!address) return setProblem('needsHttps');
    setPending(true);
    if (await answersAt(address)) return setServerAddress(address);
    setProblem('noServer');
    setPending(false);
  }

  return (
    <EntryFrame title={t('connectTitle')}>
      <Field label={t('serverAddress')} hint={t('serverHint')} error={problem && t(problem)}>
        <Input
          label={t('serverAddress')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={connect}
          invalid={Boolean(problem)}
          placeholder="https://dms.example.in"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Field>
      <Button kind="next" label={t('connect')} loading={pending} onPress={connect} />
    </EntryFrame>
  );
}
