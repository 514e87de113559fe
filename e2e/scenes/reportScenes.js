export const reportScenes = [];
