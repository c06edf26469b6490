import type { LinkedTestUser } from './customers';

export async function seedSampleAppointments(_user: LinkedTestUser): Promise<void> {}
