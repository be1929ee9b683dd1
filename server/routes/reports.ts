import { apiRoutes } from '../openapi';

export const reportRoutes = apiRoutes();
