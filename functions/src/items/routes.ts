import type { RouteRegistrar } from '@/functions/src/http/routers';

export const registerItemRoutes: RouteRegistrar = () => undefined;
