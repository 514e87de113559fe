export const reminderRoutes = [];
