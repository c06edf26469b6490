import express, { type Express, type RequestHandler, Router } from 'express';

import { registerAccountRoutes } from './account/routes';
import { registerAppointmentRoutes } from './appointments/routes';
import { registerCardRoutes } from './card/routes';
import { registerCreditRoutes } from './credit/routes';
import { registerCustomerRoutes } from './customers/routes';
import type { ServerDependencies } from './dependencies';
import { registerEstimateRoutes } from './estimates/routes';
import { requireBackOfficeKey, requireUser } from './http/authentication';
import { sendErrorResponse } from './http/errorHandler';
import { createNotFoundError } from './http/httpError';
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

export function createApi(dependencies: ServerDependencies): Express {
  const routers: Routers = {
    publicRouter: Router(),
    userRouter: Router(),
    backOfficeRouter: Router(),
  };
  for (const registerRoutes of ROUTE_REGISTRARS) registerRoutes(routers, dependencies);

  const api = express().disable('x-powered-by').disable('etag');
  api.use(setResponseHeaders);
  // Cloud Functions parses the body first, so each route enforces its own size limits too.
  api.use(express.json({ limit: '100kb' }), express.raw({ type: '*/*', limit: '10mb' }));
  api.use(routers.publicRouter);
  api.use(
    '/back-office',
    requireBackOfficeKey(dependencies.backOfficeKey),
    routers.backOfficeRouter,
    rejectUnknownRoute,
  );
  api.use(requireUser(dependencies.auth), routers.userRouter, rejectUnknownRoute);
  api.use(sendErrorResponse);
  return api;
}
