export const projectImport = {};
