export const portionRoutes = {};
