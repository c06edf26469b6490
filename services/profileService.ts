import { doc, type Firestore, getDoc, setDoc, updateDoc } from 'firebase/firestore/lite';

import { type Profile, profileSchema } from '@/domain/profile';

import { callFirebase } from './firebase';

export async function fetchProfile(firestore: Firestore, userId: string): Promise<Profile | null> {
  const snapshot = await callFirebase(() => getDoc(doc(firestore, 'users', userId)));
  return snapshot.exists() ? profileSchema.parse(snapshot.data()) : null;
}

export function storeProfile(
  firestore: Firestore,
  userId: string,
  profile: Profile,
): Promise<void> {
  return callFirebase(() => setDoc(doc(firestore, 'users', userId), profile));
}

export function updateProfile(
  firestore: Firestore,
  userId: string,
  changes: Partial<Profile>,
): Promise<void> {
  return callFirebase(() => updateDoc(doc(firestore, 'users', userId), changes));
}
