export const statsScenes = [];
