export const cabinetRoutes = [];
