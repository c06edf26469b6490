import type { LinkedTestUser } from './customers';

export async function seedSampleEstimates(_user: LinkedTestUser): Promise<void> {}
