import type {projectImport as english} from '../en/projectImport';

export const projectImport: typeof english = {};
