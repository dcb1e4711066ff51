import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {Button} from '@/components/common/Button';
import {TextField} from '@/components/common/TextField';
import {MAX_PROJECT_NAME_LENGTH, MAX_SURVEYOR_LABEL_LENGTH} from '@/constants/limits';
import {getNameError} from '@/i18n/getNameError';
import type {ProjectNames} from '@/types/project';

export interface ProjectFormProps {
  initialNames: ProjectNames;
  submitLabel: string;
  isSubmitting: boolean;
  onEdit: () => void;
  onSubmit: (names: ProjectNames) => void;
}

export function ProjectForm({
  initialNames,
  submitLabel,
  isSubmitting,
  onEdit,
  onSubmit,
}: ProjectFormProps): ReactElement {
  const {t} = useTranslation();
  const surveyorInput = useRef<TextInput>(null);
  const [names, setNames] = useState(initialNames);
  const [isValidated, setIsValidated] = useState(false);
  const nameError = getNameError(names.name, MAX_PROJECT_NAME_LENGTH, t);
  const surveyorError = getNameError(names.surveyorLabel, MAX_SURVEYOR_LABEL_LENGTH, t);

  function updateNames(changes: Partial<ProjectNames>): void {
    setNames({...names, ...changes});
    onEdit();
  }

  function submitNames(): void {
    setIsValidated(true);
    if (nameError === null && surveyorError === null && !isSubmitting) {
      onSubmit(names);
    }
  }

  return (
    <>
      <TextField
        label={t('projects.name')}
        placeholder={t('projects.nameExample')}
        value={names.name}
        error={isValidated ? nameError : null}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={name => updateNames({name})}
        onSubmitEditing={() => surveyorInput.current?.focus()}
      />
      <TextField
        ref={surveyorInput}
        label={t('projects.surveyor')}
        placeholder={t('projects.surveyorExample')}
        hint={t('projects.surveyorHint')}
        value={names.surveyorLabel}
        error={isValidated ? surveyorError : null}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={surveyorLabel => updateNames({surveyorLabel})}
        onSubmitEditing={submitNames}
      />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitNames} />
    </>
  );
}
