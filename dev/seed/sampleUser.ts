import { createLinkedTestUser, type LinkedTestUser } from './customers';
import { generateCardActivity } from './sampleCardActivity';
import { seedSampleItems } from './sampleItems';

/** Creates a linked user with sample data for every feature. */
export async function createSampleUser(email?: string): Promise<LinkedTestUser> {
  const user = await createLinkedTestUser({ email, homeZip: '10001', ...generateCardActivity() });
  await seedSampleItems(user);
  return user;
}
