/** Each builder returns only the fields that the next steps and the reminders read. */

export function buildReturn(status, overrides = {}) {
  return { id: 'return-1', taxYear: 2026, status, owedCents: 0, ...overrides };
}

export function buildLine(dueDate, overrides = {}) {
  return { balanceCents: 200_00, minDueCents: 25_00, pendingCents: 0, dueDate, ...overrides };
}

/** `localStart` is in the device's time zone. */
export function buildAppointment(localStart, overrides = {}) {
  const start = new Date(localStart).toISOString();
  return { id: 'appointment-1', start, localStart, durationMin: 60, state: 'booked', ...overrides };
}

export function buildEstimate(selfEmploymentIncomeCents, resultCents) {
  return { taxYear: 2026, selfEmploymentIncomeCents, breakdown: { resultCents } };
}
