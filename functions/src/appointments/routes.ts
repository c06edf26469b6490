import type { RouteRegistrar } from '@/functions/src/http/routers';

export const registerAppointmentRoutes: RouteRegistrar = () => undefined;
