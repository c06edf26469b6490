import { getUserId } from '@/functions/src/http/authentication';
import { parseIdParameter } from '@/functions/src/http/parseRequest';
import type { RouteRegistrar } from '@/functions/src/http/routers';

import { deleteItem, deleteItemBatch } from './itemDeletion';
import { isItemDeleted } from './tombstones';

export const registerItemRoutes: RouteRegistrar = ({ userRouter }, dependencies) => {
  userRouter.get('/items/:itemId/status', async (request, response) => {
    const itemId = parseIdParameter(request, 'itemId');
    response.json({ isDeleted: await isItemDeleted(dependencies, getUserId(response), itemId) });
  });

  userRouter.delete('/items/:itemId', async (request, response) => {
    const itemId = parseIdParameter(request, 'itemId');
    await deleteItem(dependencies, getUserId(response), itemId);
    response.status(204).end();
  });

  userRouter.delete('/captured-data', async (_request, response) => {
    response.json({ deletedCount: await deleteItemBatch(dependencies, getUserId(response)) });
  });
};
