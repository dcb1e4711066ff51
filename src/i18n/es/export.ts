import type {projectExport as english} from '../en/export';

export const projectExport: typeof english = {};
