import type { RouteRegistrar } from '@/functions/src/http/routers';

export const registerCreditRoutes: RouteRegistrar = () => undefined;
