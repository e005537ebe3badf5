import { useEffect, useId, useState } from 'react';
import { messageOf, useCommonText } from '../../platform';
import { Button } from '../Button';
import { Chip, Chips } from '../choices';
import { Field } from '../inputs/Field';
import { Input } from '../inputs/Input';
import { Actions } from '../Screen';
import { useKitText } from '../strings';
import { Text } from '../Text';
import { DialogFrame } from './DialogFrame';
import { useQuestions, type OpenQuestion } from './questions';

export function QuestionHost() {
  const id = useId();
  useEffect(() => {
    useQuestions.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useQuestions.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);
  const question = useQuestions(({ open, hosts }) => (hosts.at(-1) === id ? open : undefined));
  return question && <QuestionDialog key={question.title} question={question} />;
}

function QuestionDialog({ question }: { question: OpenQuestion }) {
  const t = useKitText();
  const common = useCommonText();
  const [reason, setReason] = useState('');
  const [problem, setProblem] = useState<string>();
  const [pending, setPending] = useState(false);
  const { title, message, action, danger, needsReason, suggestions, settle, label = common('reason') } = question;

  function type(text: string) {
    setReason(text);
    setProblem(undefined);
  }

  async function agree() {
    if (needsReason && !reason.trim()) return setProblem(t('reasonRequired'));
    setPending(true);
    try {
      await question.submit?.(reason.trim());
      settle(reason.trim());
    } catch (error) {
      setProblem(messageOf(error));
      setPending(false);
    }
  }

  return (
    <DialogFrame
      title={title}
      onClose={() => settle(undefined)}
      footer={
        <Actions>
          <Button kind="text" label={question.cancel ?? common('back')} onPress={() => settle(undefined)} />
          <Button
            kind={danger ? 'outlined' : 'next'}
            danger={danger}
            label={action}
            loading={pending}
            onPress={agree}
          />
        </Actions>
      }
    >
      {message ? <Text>{message}</Text> : null}
      {needsReason && (
        <Field label={label} error={problem}>
          <Input
            label={label}
            value={reason}
            onChangeText={type}
            invalid={Boolean(problem)}
            maxLength={500}
            multiline
            autoFocus
          />
        </Field>
      )}
      {suggestions && (
        <Chips>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              selected={reason === suggestion}
              onPress={() => type(suggestion)}
            />
          ))}
        </Chips>
      )}
    </DialogFrame>
  );
}
