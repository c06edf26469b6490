import type { RouteRegistrar } from '@/functions/src/http/routers';

export const registerReturnRoutes: RouteRegistrar = () => undefined;
