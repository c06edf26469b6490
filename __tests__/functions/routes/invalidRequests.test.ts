import { stringify } from 'node:querystring';

import { listFieldVariants } from '@/__tests__/support/fieldVariants';
import { createRouteFixture, startRouteApi } from '@/__tests__/support/routeFixture';
import { listRoutes } from '@/__tests__/support/routeTable';
import { MAX_FILE_BODY_BYTES, MAX_JSON_BODY_BYTES } from '@/functions/src/http/requestBody';

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';

const INVALID_ENCODED_IDS = ['a%2Fb', '..%2F..', '__id__', '%20', '%00', 'x'.repeat(129)];
const EDGE_VALUES_BY_TYPE = {
  number: [-1, 0, 0.5, Number.MAX_SAFE_INTEGER, 1e308],
  string: [
    '',
    ' ',
    'a/b',
    '__id__',
    '\0',
    'a\ud83d',
    'ñ'.repeat(2000),
    '9999-12-31T23:59:59-23:59',
  ],
};

// A refused request changes nothing, so the tests of refusals share one fixture.
let fixture;
let api;

beforeAll(async () => {
  fixture = await createRouteFixture();
});
beforeEach(async () => {
  api = await startRouteApi(fixture);
});

/** `request` is part of the compared value, so that a failure names it. */
async function expectRefusal(route, request, expectedStatus = 400) {
  const { status, body } = await api.callRoute(route, request);
  expect({ request, status, code: body.error?.code }).toEqual({
    request,
    status: expectedStatus,
    code: 'invalid_request',
  });
}

test.each(listRoutes(({ parameterNames }) => parameterNames.length > 0))(
  '%s returns 400 for an invalid id',
  async (_name, route) => {
    for (const name of route.parameterNames) {
      for (const id of INVALID_ENCODED_IDS) await expectRefusal(route, { ids: { [name]: id } });
    }
  },
);

test.each(listRoutes(({ query }) => query))(
  '%s returns 400 for an empty, repeated or oversized query value',
  async (_name, route) => {
    const listInvalidValues = (value) => ['', [value, value], 'x'.repeat(501)];

    for (const query of listFieldVariants(route.query(fixture), listInvalidValues)) {
      await expectRefusal(route, { query });
    }
  },
);

describe.each(listRoutes(({ json }) => json))('%s', (_name, route) => {
  test('returns 400 for no body, an empty object and an array', async () => {
    for (const bytes of ['', '{}', '[]', JSON.stringify([route.json(fixture)])]) {
      await expectRefusal(route, { file: { bytes, contentType: JSON_TYPE } });
    }
  });

  test('returns 400 for a field of another JSON type', async () => {
    const listOtherTypes = (value) => [[value], { value }, typeof value === 'string' ? 1 : '1'];

    for (const json of listFieldVariants(route.json(fixture), listOtherTypes)) {
      await expectRefusal(route, { json });
    }
  });

  test('returns 415 for a form or text body', async () => {
    const json = route.json(fixture);
    const form = { bytes: stringify(json), contentType: FORM_TYPE };
    const text = { bytes: JSON.stringify(json), contentType: 'text/plain' };

    for (const file of [form, text]) await expectRefusal(route, { file }, 415);
  });
});

test.each(listRoutes(({ file }) => file))(
  '%s returns 400 for an empty or JSON body',
  async (_name, route) => {
    await expectRefusal(route, { file: { ...route.file, bytes: '' } });
    await expectRefusal(route, { file: { bytes: '{"length":1}', contentType: JSON_TYPE } });
  },
);

test.each(listRoutes(({ method }) => method !== 'GET'))(
  '%s returns 413 for a body one byte over the limit',
  async (_name, route) => {
    const json = JSON.stringify(route.json?.(fixture) ?? {});
    const file = route.file
      ? { ...route.file, bytes: Buffer.alloc(MAX_FILE_BODY_BYTES + 1, route.file.bytes) }
      : { contentType: JSON_TYPE, bytes: json.padEnd(MAX_JSON_BODY_BYTES + 1) };

    expect(await api.callRoute(route, { file })).toMatchObject({
      status: 413,
      body: { error: { code: 'request_too_large' } },
    });
  },
);

test.each(listRoutes(({ json, query }) => json ?? query))(
  '%s has no internal error for null or an edge value in any field',
  async (_name, route) => {
    const writableFixture = await createRouteFixture();
    const { callRoute } = await startRouteApi(writableFixture);
    const partName = route.json ? 'json' : 'query';
    const listEdgeValues = (value) => [null, ...(EDGE_VALUES_BY_TYPE[typeof value] ?? [])];

    for (const fields of listFieldVariants(route[partName](writableFixture), listEdgeValues)) {
      const { status } = await callRoute(route, { [partName]: fields });

      expect({ fields, status }).not.toEqual({ fields, status: 500 });
    }
  },
);
