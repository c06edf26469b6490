import { createTestCustomer, requestLinkCode } from '@/dev/seed/customers';
import { generateCardActivity } from '@/dev/seed/sampleCardActivity';
import { createSampleUser } from '@/dev/seed/sampleUser';
import { createTestUser, TEST_PASSWORD } from '@/dev/seed/users';

async function seedEmulators(): Promise<void> {
  const linkedUser = await createSampleUser('maria@example.com');
  const unlinkedUser = await createTestUser({
    email: 'sam@example.com',
    displayName: 'Sam Carter',
  });
  const { customerId } = await createTestCustomer(generateCardActivity());
  console.log(`
Test logins (password: ${TEST_PASSWORD})
  ${linkedUser.email}  linked, with a year of sample data
  ${unlinkedUser.email}    unlinked, no data; link code ${await requestLinkCode(customerId)}
`);
}

void seedEmulators();
