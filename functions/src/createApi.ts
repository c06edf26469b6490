import compression from 'compression';
import express, { type Express, type RequestHandler, Router } from 'express';

import { registerAccountRoutes } from './account/routes';
import { registerAppointmentRoutes } from './appointments/routes';
import { registerCardRoutes } from './card/routes';
import { registerCreditRoutes } from './credit/routes';
import { registerCustomerRoutes } from './customers/routes';
import type { ServerDependencies } from './dependencies';
import { registerEstimateRoutes } from './estimates/routes';
import { requireBackOfficeKey, requireUser } from './http/authentication';
import { createErrorHandler } from './http/errorHandler';
import { createNotFoundError } from './http/httpError';
import { parseBody } from './http/requestBody';
import type { RouteRegistrar, Routers } from './http/routers';
import { registerItemRoutes } from './items/routes';
import { registerLocationRoutes } from './locations/routes';
import { registerPageRoutes } from './pages/routes';
import { registerReturnRoutes } from './returns/routes';
import { registerSignInRoutes } from './signIn/routes';

const ROUTE_REGISTRARS: RouteRegistrar[] = [
  registerSignInRoutes,
  registerAccountRoutes,
  registerCustomerRoutes,
  registerCardRoutes,
  registerPageRoutes,
  registerAppointmentRoutes,
  registerCreditRoutes,
  registerEstimateRoutes,
  registerItemRoutes,
  registerLocationRoutes,
  registerReturnRoutes,
];

const setResponseHeaders: RequestHandler = (_request, response, next) => {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  next();
};

const rejectUnknownRoute: RequestHandler = (request) => {
  throw createNotFoundError('route', `${request.method} ${request.path}`);
};

export function createRouters(dependencies: ServerDependencies): Routers {
  const routers: Routers = {
    publicRouter: Router(),
    userRouter: Router(),
    backOfficeRouter: Router(),
  };
  for (const registerRoutes of ROUTE_REGISTRARS) registerRoutes(routers, dependencies);
  return routers;
}

export function createApi(dependencies: ServerDependencies): Express {
  const routers = createRouters(dependencies);
  const api = express().disable('x-powered-by').disable('etag');
  // Cloud Run does not compress responses, and users pay for mobile data.
  api.use(compression(), setResponseHeaders, parseBody);
  api.use(routers.publicRouter);
  api.use(
    '/back-office',
    requireBackOfficeKey(dependencies.backOfficeKey),
    routers.backOfficeRouter,
    rejectUnknownRoute,
  );
  api.use(requireUser(dependencies.auth), routers.userRouter, rejectUnknownRoute);
  api.use(createErrorHandler(dependencies.logger));
  return api;
}
