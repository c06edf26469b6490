import { randomUUID } from 'node:crypto';

import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { getIsoDateTime } from '@/domain/clock';
import {
  type EstimateInput,
  hasSameInput,
  MAX_SAVED_ESTIMATE_COUNT,
  type SavedEstimate,
} from '@/domain/estimates/estimate';
import { calculateEstimate } from '@/domain/estimates/estimateResult';
import {
  BUNDLED_TAX_PARAMETERS,
  describeUnsupportedTaxYear,
  findTaxParameters,
} from '@/domain/tax/bundledParameters';
import { countDependents } from '@/domain/tax/taxInput';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { HttpError } from '@/functions/src/http/httpError';
import { commitUserBatch } from '@/functions/src/storage/commitUserBatch';

function getEstimates(firestore: Firestore, userId: string): CollectionReference<SavedEstimate> {
  return firestore.collection(`users/${userId}/estimates`) as CollectionReference<SavedEstimate>;
}

function calculateDerivedFields(
  input: EstimateInput,
): Pick<SavedEstimate, 'dependents' | 'resultCents' | 'breakdown'> {
  const parameters = findTaxParameters(BUNDLED_TAX_PARAMETERS, input.taxYear);
  if (!parameters) {
    throw new HttpError(400, 'tax_year_unsupported', describeUnsupportedTaxYear(input.taxYear));
  }
  const result = calculateEstimate(input, parameters);
  return {
    dependents: countDependents(input),
    resultCents: result.basicResultCents,
    breakdown: result.breakdown,
  };
}

/** Replaces the estimate that has the same `input`, so a repeated call creates no duplicate. */
export async function storeEstimate(
  { firestore, clock }: ServerDependencies,
  userId: string,
  input: EstimateInput,
): Promise<SavedEstimate> {
  const derivedFields = calculateDerivedFields(input);
  const estimates = getEstimates(firestore, userId);
  return commitUserBatch(firestore, userId, 'estimates', async (batch) => {
    const { docs: snapshots } = await estimates.get();
    const duplicate = snapshots.find((snapshot) => hasSameInput(snapshot.data(), input));
    if (!duplicate && snapshots.length >= MAX_SAVED_ESTIMATE_COUNT) {
      throw new HttpError(
        409,
        'estimate_limit_reached',
        `The estimate count (${snapshots.length}) has reached its limit (${MAX_SAVED_ESTIMATE_COUNT})`,
      );
    }
    const id = duplicate?.id ?? randomUUID();
    const estimate = { id, userId, ...input, ...derivedFields, createdAt: getIsoDateTime(clock) };
    batch.set(estimates.doc(id), estimate);
    return estimate;
  });
}

/** Returns the newest first. */
export async function listEstimates(
  { firestore }: ServerDependencies,
  userId: string,
): Promise<SavedEstimate[]> {
  const { docs: snapshots } = await getEstimates(firestore, userId)
    .orderBy('createdAt', 'desc')
    .get();
  return snapshots.map((snapshot) => snapshot.data());
}

/** Succeeds for an unknown `estimateId`, so that a retry after a lost response does not fail. */
export async function deleteEstimate(
  { firestore }: ServerDependencies,
  userId: string,
  estimateId: string,
): Promise<void> {
  await getEstimates(firestore, userId).doc(estimateId).delete();
}
