export const todayScenes = [];
