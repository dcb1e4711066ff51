export const projectExport = {};
