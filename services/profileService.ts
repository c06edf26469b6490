import { doc, type Firestore, getDoc } from 'firebase/firestore/lite';

import { type Profile, profileSchema } from '@/domain/profile';

import { callFirebase } from './firebase';

export async function fetchProfile(firestore: Firestore, userId: string): Promise<Profile | null> {
  const snapshot = await callFirebase(() => getDoc(doc(firestore, 'users', userId)));
  return snapshot.exists() ? profileSchema.parse(snapshot.data()) : null;
}
