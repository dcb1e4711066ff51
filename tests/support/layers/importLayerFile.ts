import {strToU8} from 'fflate';
import {importLayer, type ImportLayerOptions} from '@/services/layerImport/importLayer';
import type {ServiceContext} from '@/services/ServiceContext';
import type {Simulator} from '../../../dev/standIns/createHeadlessPlatform';
import {createPickedDocument} from '../../../dev/standIns/documentPicker';

/** Imports `content` as if the user had picked a file with that name. */
export function importLayerFile(
  context: ServiceContext,
  simulator: Simulator,
  projectId: string,
  name: string,
  content: Uint8Array | string,
  options?: ImportLayerOptions,
) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return importLayer(context, projectId, createPickedDocument(simulator, {name, bytes}), options);
}
