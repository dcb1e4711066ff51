import {AppError, getTechnicalMessage} from '@/domain/errors/AppError';
import type {PickedDocument} from '@/platform/documentPicker';

export async function copyDocument(document: PickedDocument, path: string): Promise<void> {
  try {
    await document.copyTo(path);
  } catch (error) {
    const message = `cannot copy the document to ${path}: ${getTechnicalMessage(error)}`;
    throw error instanceof AppError
      ? error
      : new AppError('fileUnavailable', message, {cause: error});
  }
}
