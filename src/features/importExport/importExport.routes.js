export const exportRoutes = [];
export const importRoutes = [];
