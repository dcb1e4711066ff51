import type {TFunction} from 'i18next';
import {AppError} from '@/domain/errors/AppError';

export function getErrorMessage(error: unknown, t: TFunction): string {
  return error instanceof AppError
    ? t(`errors.${error.code}`, {replace: error.parameters})
    : t('common.unexpectedError');
}
