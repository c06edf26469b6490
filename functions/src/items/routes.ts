import { idSchema } from '@/domain/validation';
import { z } from '@/domain/zod';
import { getUserId, requireUnrevokedToken } from '@/functions/src/http/authentication';
import { parseRequest } from '@/functions/src/http/parseRequest';
import type { RouteRegistrar } from '@/functions/src/http/routers';

import { deleteItem, deleteItemBatch } from './itemDeletion';
import { isItemDeleted } from './tombstones';

const itemParamsSchema = z.object({ itemId: idSchema });

export const registerItemRoutes: RouteRegistrar = ({ userRouter }, dependencies) => {
  const rejectRevokedToken = requireUnrevokedToken(dependencies.auth);

  userRouter.get('/items/:itemId/status', async (request, response) => {
    const { itemId } = parseRequest(itemParamsSchema, request.params);
    response.json({ isDeleted: await isItemDeleted(dependencies, getUserId(response), itemId) });
  });

  userRouter.delete('/items/:itemId', rejectRevokedToken, async (request, response) => {
    const { itemId } = parseRequest(itemParamsSchema, request.params);
    await deleteItem(dependencies, getUserId(response), itemId);
    response.status(204).end();
  });

  userRouter.delete('/captured-data', rejectRevokedToken, async (_request, response) => {
    response.json({ deletedCount: await deleteItemBatch(dependencies, getUserId(response)) });
  });
};
