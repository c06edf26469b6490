import { TEST_CARD_NUMBERS } from '@/dev/fakeCardTokenizer';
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
  const cardLines = Object.entries(TEST_CARD_NUMBERS).map(
    ([behavior, cardNumber]) => `  ${cardNumber}  ${behavior}`,
  );
  console.log(`
Test logins (password: ${TEST_PASSWORD})
  ${linkedUser.email}  linked, with a year of sample data
  ${unlinkedUser.email}    unlinked, no data; link code ${await requestLinkCode(customerId)}

Test bank cards (any future expiry date, security code and ZIP code)
${cardLines.join('\n')}
`);
}

void seedEmulators();
