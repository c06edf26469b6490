import { expectApiError, startTestApi } from '@/__tests__/support/testApi';
import { buildEstimateInput } from '@/dev/seed/estimates';
import { createTestUser } from '@/dev/seed/users';
import { getIsoDateTime, MINUTE_MS } from '@/domain/clock';
import { MAX_SAVED_ESTIMATE_COUNT } from '@/domain/estimates/estimate';
import { BUNDLED_TAX_PARAMETERS } from '@/domain/tax';

let api;
let user;
let client;

beforeEach(async () => {
  api = await startTestApi();
  user = await createTestUser();
  client = api.createUserClient(user);
});

const postEstimate = (overrides?) => client.post('/estimates', buildEstimateInput(overrides));
const listEstimates = async () => (await client.get('/estimates')).body.estimates;

async function createEstimatesUpToLimit() {
  const { body: estimate } = await postEstimate();
  const { firestore } = api.dependencies;
  const batch = firestore.batch();
  for (let index = 1; index < MAX_SAVED_ESTIMATE_COUNT; index += 1) {
    const id = `estimate-${index}`;
    batch.set(firestore.doc(`users/${user.id}/estimates/${id}`), {
      ...estimate,
      id,
      wagesCents: index,
    });
  }
  await batch.commit();
}

test('serves the parameters of every supported year', async () => {
  expect((await client.get('/tax-parameters')).body).toEqual({
    parameterSets: BUNDLED_TAX_PARAMETERS,
  });
});

test('stores the basic result with the detailed breakdown beside it', async () => {
  const household = {
    filingStatus: 'hoh',
    childrenUnder17Count: 2,
    wagesCents: 28_000_00,
    withheldCents: 800_00,
  };

  await postEstimate(household);

  expect(await listEstimates()).toMatchObject([
    {
      ...household,
      userId: user.id,
      dependents: 2,
      resultCents: 800_00,
      breakdown: { resultCents: 10_650_43 },
      createdAt: getIsoDateTime(api.clock),
    },
  ]);
});

test('ignores a result and a userId in the request', async () => {
  const { body } = await postEstimate({
    userId: 'other',
    resultCents: 1,
    breakdown: { resultCents: 1 },
  });

  expect(body).toMatchObject({
    userId: user.id,
    resultCents: 2_380_00,
    breakdown: { resultCents: 2_380_00 },
  });
});

test('lists the newest estimate first', async () => {
  await postEstimate({ taxYear: 2026 });
  api.clock.advanceTime(MINUTE_MS);
  await postEstimate({ taxYear: 2025 });

  expect(await listEstimates()).toMatchObject([{ taxYear: 2025 }, { taxYear: 2026 }]);
});

test('stores one estimate for a repeated request', async () => {
  const { body: estimate } = await postEstimate();

  await postEstimate();

  expect(await listEstimates()).toEqual([estimate]);
});

test('stores one estimate for two concurrent identical requests', async () => {
  await Promise.all([postEstimate(), postEstimate()]);

  expect(await listEstimates()).toHaveLength(1);
});

test('returns 409 for a new estimate at the limit', async () => {
  await createEstimatesUpToLimit();

  expectApiError(await postEstimate({ taxYear: 2025 }), 409, 'estimate_limit_reached');
});

test('accepts a repeated request at the limit', async () => {
  await createEstimatesUpToLimit();

  expect((await postEstimate()).status).toBe(201);
});

test('returns 400 for an unsupported tax year', async () => {
  expectApiError(await postEstimate({ taxYear: 2022 }), 400, 'tax_year_unsupported');
});

test.each([
  { wagesCents: -1 },
  { wagesCents: 10_000_000_01 },
  { wagesCents: 0.5 },
  { filingStatus: 'widowed' },
  { childrenUnder17Count: 8, otherDependentCount: 8 },
  { qualifiedTipsCents: 30_000_00, overtimePayCents: 10_000_01 },
  { taxpayerAge: 121 },
])('returns 400 for %j', async (overrides) => {
  expectApiError(await postEstimate(overrides), 400, 'invalid_request');
});

test('deletes an estimate', async () => {
  const { body: estimate } = await postEstimate();

  await client.delete(`/estimates/${estimate.id}`);

  expect(await listEstimates()).toEqual([]);
});

test('returns 204 for the deletion of an unknown estimate', async () => {
  expect((await client.delete('/estimates/unknown')).status).toBe(204);
});
