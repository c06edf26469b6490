import type { Express } from 'express';
import { type HttpsFunction, type HttpsOptions, onRequest } from 'firebase-functions/v2/https';
import { beforeUserSignedIn, HttpsError } from 'firebase-functions/v2/identity';

import { SIGN_IN_LOCKED_CODE } from '@/domain/credentials';

import { createApi } from './createApi';
import {
  createFirebaseDependencies,
  type ExternalDependencies,
  type FirebaseDependencies,
} from './dependencies';
import { isSignInLocked } from './signIn/signInLockout';

interface FunctionsOptions {
  /** Secret Manager secrets to expose to the `api` function as environment variables. */
  secrets?: HttpsOptions['secrets'];
  /** Runs on the first request, because settings and secrets are absent during deployment. */
  createExternalDependencies(firebase: FirebaseDependencies): ExternalDependencies;
}

interface Functions {
  api: HttpsFunction;
  refuseLockedSignIn: ReturnType<typeof beforeUserSignedIn>;
}

export function createFunctions({
  secrets = [],
  createExternalDependencies,
}: FunctionsOptions): Functions {
  let expressApp: Express | undefined;

  function createExpressApp(): Express {
    const firebase = createFirebaseDependencies();
    return createApi({ ...firebase, ...createExternalDependencies(firebase) });
  }

  return {
    api: onRequest(
      { secrets, invoker: 'public', memory: '512MiB', timeoutSeconds: 300 },
      (request, response) => {
        expressApp ??= createExpressApp();
        expressApp(request, response);
      },
    ),

    refuseLockedSignIn: beforeUserSignedIn(async (event) => {
      const email = event.data?.email;
      if (email && (await isSignInLocked(createFirebaseDependencies(), email))) {
        throw new HttpsError('permission-denied', SIGN_IN_LOCKED_CODE);
      }
    }),
  };
}
