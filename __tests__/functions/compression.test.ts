import { startTestApi } from '@/__tests__/support/testApi';
import { createTestUser } from '@/dev/seed/users';

test('compresses a large JSON response', async () => {
  const [{ url }, { idToken }] = await Promise.all([startTestApi(), createTestUser()]);

  const response = await fetch(`${url}/tax-parameters`, {
    headers: { Authorization: `Bearer ${idToken}`, 'Accept-Encoding': 'gzip' },
  });

  expect(response.headers.get('Content-Encoding')).toBe('gzip');
  expect(await response.json()).toHaveProperty('parameterSets');
});
