import type { RouteRegistrar } from '@/functions/src/http/routers';

export const registerEstimateRoutes: RouteRegistrar = () => undefined;
