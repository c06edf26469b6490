import type { LinkedTestUser } from './customers';

export async function seedSampleReturns(_user: LinkedTestUser): Promise<void> {}
