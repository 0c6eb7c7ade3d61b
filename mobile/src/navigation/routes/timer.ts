export const timerRoutes = {};
