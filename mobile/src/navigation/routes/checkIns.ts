export const checkInRoutes = {};
