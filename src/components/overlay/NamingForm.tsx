import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/common/Button';
import {TextField} from '@/components/common/TextField';
import {getErrorMessage} from '@/i18n/getErrorMessage';
import {getNameError} from '@/i18n/getNameError';

export interface NamingFormProps {
  label: string;
  initialName?: string;
  maxLength: number;
  /** Receives the trimmed name. A rejection is shown under the field. */
  onSubmit: (name: string) => Promise<unknown>;
  onSuccess: () => void;
  onEdit: () => void;
}

export function NamingForm({
  label,
  initialName = '',
  maxLength,
  onSubmit,
  onSuccess,
  onEdit,
}: NamingFormProps): ReactElement {
  const {t} = useTranslation();
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const submission = useMutation({
    mutationFn: () => onSubmit(name.trim()),
    onSuccess: () => onSuccess(),
    onError: error => setErrorMessage(getErrorMessage(error, t)),
  });

  function handleChangeText(text: string): void {
    setName(text);
    setErrorMessage(null);
    onEdit();
  }

  function submitName(): void {
    const nameError = getNameError(name, maxLength, t);
    setErrorMessage(nameError);
    if (nameError === null && !submission.isPending) {
      submission.mutate();
    }
  }

  return (
    <>
      <TextField
        label={label}
        value={name}
        error={errorMessage}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={submitName}
      />
      <Button label={t('common.save')} isLoading={submission.isPending} onPress={submitName} />
    </>
  );
}
