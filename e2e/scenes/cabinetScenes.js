export const cabinetScenes = [];
