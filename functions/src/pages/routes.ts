import { pageIdSchema } from '@/domain/items/page';
import { idSchema } from '@/domain/validation';
import { z } from '@/domain/zod';
import { getUserId } from '@/functions/src/http/authentication';
import { parseRequest } from '@/functions/src/http/parseRequest';
import { getBinaryBody } from '@/functions/src/http/requestBody';
import type { RouteRegistrar } from '@/functions/src/http/routers';

import { deletePage, listPageIds, readPage, storePage } from './pages';

const itemQuerySchema = z.object({ itemId: idSchema });
const pageParamsSchema = z.object({ pageId: pageIdSchema });

export const registerPageRoutes: RouteRegistrar = ({ userRouter }, dependencies) => {
  userRouter.post('/pages', async (request, response) => {
    const { itemId } = parseRequest(itemQuerySchema, request.query);
    // `is` returns the Content-Type in lower case, without its parameters.
    const content = { bytes: getBinaryBody(request), mimeType: request.is('*/*') || '' };
    const pageId = await storePage(dependencies, getUserId(response), itemId, content);
    response.status(201).json({ pageId });
  });

  userRouter.get('/pages', async (request, response) => {
    const { itemId } = parseRequest(itemQuerySchema, request.query);
    response.json({ pageIds: await listPageIds(dependencies, getUserId(response), itemId) });
  });

  userRouter.get('/pages/:pageId', async (request, response) => {
    const { pageId } = parseRequest(pageParamsSchema, request.params);
    const { bytes, mimeType } = await readPage(dependencies, getUserId(response), pageId);
    response.type(mimeType).send(bytes);
  });

  userRouter.delete('/pages/:pageId', async (request, response) => {
    const { pageId } = parseRequest(pageParamsSchema, request.params);
    await deletePage(dependencies, getUserId(response), pageId);
    response.status(204).end();
  });
};
