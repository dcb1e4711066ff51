import type {TFunction} from 'i18next';

/** Returns the message for a blank or overlong name, and null for a valid one. */
export function getNameError(name: string, maxLength: number, t: TFunction): string | null {
  const {length} = name.trim();
  if (length === 0) {
    return t('common.nameRequired');
  }
  return length > maxLength ? t('common.nameTooLong', {maxLength, length}) : null;
}
