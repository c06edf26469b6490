import type { Router } from 'express';

import type { ServerDependencies } from '@/functions/src/dependencies';

/** One router per kind of caller. Each authenticates its requests before a route runs. */
export interface Routers {
  publicRouter: Router;
  /** Requires a user's ID token. */
  userRouter: Router;
  /** Mounted at /back-office. Requires the tax office's key. */
  backOfficeRouter: Router;
}

export type RouteRegistrar = (routers: Routers, dependencies: ServerDependencies) => void;
