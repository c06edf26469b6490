import { createRouteFixture, startRouteApi } from '@/__tests__/support/routeFixture';
import { listRoutes, ROUTES } from '@/__tests__/support/routeTable';
import { startTestApi } from '@/__tests__/support/testApi';
import { createRouters } from '@/functions/src/createApi';

function listRouteNames(router, mountPath = '') {
  return router.stack.flatMap(({ route }) =>
    Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${mountPath}${route.path}`),
  );
}

test('the route table has an entry for every registered route', async () => {
  const { dependencies } = await startTestApi();
  const { backOfficeRouter, ...rootRouters } = createRouters(dependencies);

  const registeredNames = [
    ...Object.values(rootRouters).flatMap((router) => listRouteNames(router)),
    ...listRouteNames(backOfficeRouter, '/back-office'),
  ];

  expect(ROUTES.map(({ name }) => name).sort()).toEqual(registeredNames.sort());
});

test.each(listRoutes())("%s answers the table's request with its status", async (_name, route) => {
  const { callRoute } = await startRouteApi(await createRouteFixture());

  expect((await callRoute(route)).status).toBe(route.status);
});
