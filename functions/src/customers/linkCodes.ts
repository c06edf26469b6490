import { randomInt } from 'node:crypto';

import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import { LINK_CODE_ALPHABET, LINK_CODE_LENGTH, normalizeLinkCode } from '@/domain/accountLink';
import { DAY_MS, HOUR_MS } from '@/domain/clock';
import { runLimitedAttempt } from '@/functions/src/attempts/attemptLimiter';
import type { FirebaseDependencies } from '@/functions/src/dependencies';
import { HttpError } from '@/functions/src/http/httpError';
import { commitUserBatch } from '@/functions/src/storage/commitUserBatch';
import { computeSha256 } from '@/functions/src/storage/hash';

import { findCardholderCustomer, findLinkedCustomer, getCustomer, getCustomers } from './customers';

const LINK_CODE_LIFETIME_MS = 7 * DAY_MS;

/** Stored under the customer's id, so a new code replaces the previous one. */
interface LinkCodeRecord {
  codeHash: string;
  expiresAtMs: number;
  isRedeemed: boolean;
}

function getLinkCodes(firestore: Firestore): CollectionReference<LinkCodeRecord> {
  return firestore.collection('linkCodes') as CollectionReference<LinkCodeRecord>;
}

export function getLinkAttempts(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('linkAttempts').doc(userId);
}

function hashLinkCode(code: string): string {
  return computeSha256(normalizeLinkCode(code));
}

function generateLinkCode(): string {
  const characters = Array.from({ length: LINK_CODE_LENGTH }, () =>
    LINK_CODE_ALPHABET.charAt(randomInt(LINK_CODE_ALPHABET.length)),
  );
  return characters.join('').replace(/(.{4})(?=.)/g, '$1-');
}

export async function issueLinkCode(
  { firestore, clock }: FirebaseDependencies,
  customerId: string,
): Promise<{ code: string; expiresAt: string }> {
  const customer = await getCustomer(firestore, customerId);
  const code = generateLinkCode();
  const expiresAtMs = clock.getTimeMs() + LINK_CODE_LIFETIME_MS;
  await getLinkCodes(firestore)
    .doc(customer.id)
    .set({ codeHash: hashLinkCode(code), expiresAtMs, isRedeemed: false });
  return { code, expiresAt: new Date(expiresAtMs).toISOString() };
}

/** Removes the customer's account link and link code. */
export async function revokeLink(firestore: Firestore, customerId: string): Promise<void> {
  const customer = await getCustomer(firestore, customerId);
  await firestore
    .batch()
    .update(getCustomers(firestore).doc(customer.id), { link: null })
    .delete(getLinkCodes(firestore).doc(customer.id))
    .commit();
}

/** Returns false if `code` is unknown, used or expired. */
function redeemLinkCode(
  { firestore, clock }: FirebaseDependencies,
  userId: string,
  code: string,
): Promise<boolean> {
  const codeQuery = getLinkCodes(firestore).where('codeHash', '==', hashLinkCode(code)).limit(1);
  return commitUserBatch(firestore, userId, 'link', async (batch) => {
    const [linkCode] = (await codeQuery.get()).docs;
    if (!linkCode) return false;
    const { isRedeemed, expiresAtMs } = linkCode.data();
    if (isRedeemed || expiresAtMs <= clock.getTimeMs()) return false;

    const linkedCustomer = await findLinkedCustomer(firestore, userId);
    if (linkedCustomer && linkedCustomer.id !== linkCode.id) {
      throw new HttpError(
        409,
        'already_linked',
        `userId (${userId}) is linked to another customer`,
      );
    }
    batch.update(getCustomers(firestore).doc(linkCode.id), {
      link: { userId, role: 'cardholder' },
    });
    batch.update(linkCode.ref, { isRedeemed: true }, { lastUpdateTime: linkCode.updateTime });
    return true;
  });
}

/** True if `code` created the user's current link, as in a retry after a lost response. */
async function isRepeatedRequest(
  firestore: Firestore,
  userId: string,
  code: string,
): Promise<boolean> {
  const customer = await findCardholderCustomer(firestore, userId);
  if (!customer) return false;
  const record = (await getLinkCodes(firestore).doc(customer.id).get()).data();
  return record?.codeHash === hashLinkCode(code) && record.isRedeemed;
}

export async function linkUser(
  dependencies: FirebaseDependencies,
  userId: string,
  code: string,
): Promise<void> {
  const { auth, firestore, clock } = dependencies;
  if (!(await auth.getUser(userId)).emailVerified) {
    throw new HttpError(403, 'email_not_verified', `userId (${userId}) has no verified e-mail`);
  }
  // Outside the limiter, where a success would let a used code reset failureCount.
  if (await isRepeatedRequest(firestore, userId, code)) return;
  const limit = {
    reference: getLinkAttempts(firestore, userId),
    clock,
    lockDurationMs: HOUR_MS,
    lockedErrorCode: 'link_locked',
  };
  if (!(await runLimitedAttempt(limit, () => redeemLinkCode(dependencies, userId, code)))) {
    throw new HttpError(400, 'link_code_invalid', 'code is unknown, used or expired');
  }
}
