export const importExportScenes = [];
