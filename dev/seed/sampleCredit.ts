import type { LinkedTestUser } from './customers';

export async function seedSampleCredit(_user: LinkedTestUser): Promise<void> {}
