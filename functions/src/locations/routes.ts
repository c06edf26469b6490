import type { RouteRegistrar } from '@/functions/src/http/routers';

export const registerLocationRoutes: RouteRegistrar = () => undefined;
