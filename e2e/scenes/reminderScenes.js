export const reminderScenes = [];
