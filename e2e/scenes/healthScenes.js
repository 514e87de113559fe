export const healthScenes = [];
