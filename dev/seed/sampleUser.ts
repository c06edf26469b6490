import { createLinkedTestUser, type LinkedTestUser } from './customers';
import { generateCardActivity } from './sampleCardActivity';
import { seedSampleItems } from './sampleItems';
import { seedSampleAppointments } from './sampleAppointments';
import { buildSampleCharge, seedSampleCardRecord } from './sampleCardRecord';
import { seedSampleCredit } from './sampleCredit';
import { seedSampleEstimates } from './sampleEstimates';
import { seedSampleReturns } from './sampleReturns';

/** Creates a linked user with sample data for every feature. */
export async function createSampleUser(email?: string): Promise<LinkedTestUser> {
  const charge = buildSampleCharge();
  const user = await createLinkedTestUser({
    email,
    homeZip: '10001',
    ...generateCardActivity(charge),
  });
  await seedSampleItems(user);
  await seedSampleCardRecord(user, charge);
  await seedSampleAppointments(user);
  await seedSampleCredit(user);
  await seedSampleEstimates(user);
  await seedSampleReturns(user);
  return user;
}
