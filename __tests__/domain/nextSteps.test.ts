import { buildAppointment, buildLine, buildReturn } from '@/__tests__/support/homeSources';
import { listNextSteps } from '@/domain/nextSteps';

const FAILED_ITEM = { kind: 'receipt', taxYear: 2027, state: 'failed' };
const DONATION = { kind: 'donation', taxYear: 2026, amountCents: 250_00, state: 'saved' };
const APPOINTMENT = buildAppointment('2027-04-20T09:00');

function listSteps(sources, time = '2027-04-01T12:00') {
  return listNextSteps(sources, Date.parse(time));
}

function listKinds(sources, time?) {
  return listSteps(sources, time).map(({ kind }) => kind);
}

test('returns the three most urgent of six steps', () => {
  const sources = {
    returns: [buildReturn('rejected')],
    line: buildLine('2027-04-10'),
    items: [DONATION, FAILED_ITEM],
    appointments: [APPOINTMENT],
  };

  expect(listKinds(sources)).toEqual(['rejectedReturn', 'paymentDue', 'failedUpload']);
});

test('orders an appointment before an acknowledgment and a deadline', () => {
  const sources = { returns: null, items: [DONATION], appointments: [APPOINTMENT] };

  expect(listKinds(sources)).toEqual(['appointment', 'missingAcknowledgment', 'federalDeadline']);
});

test("moves tomorrow's deadline before the steps that can wait", () => {
  const sources = { returns: null, items: [DONATION, FAILED_ITEM], appointments: [APPOINTMENT] };

  expect(listKinds(sources, '2027-04-14T12:00')[0]).toBe('federalDeadline');
});

test('omits a deadline that is more than 30 days away', () => {
  expect(listKinds({ returns: null }, '2027-03-15T12:00')).toEqual([]);
});

test.each([
  ['sources that have not loaded', {}],
  ['a payment due in 15 days', { line: buildLine('2027-04-16') }],
  ['a paid minimum', { line: buildLine('2027-04-10', { minDueCents: 0 }) }],
  ['a pending minimum', { line: buildLine('2027-04-10', { pendingCents: 25_00 }) }],
  ['a cancelled appointment', { appointments: [{ ...APPOINTMENT, state: 'cancelled' }] }],
  ['a past appointment', { appointments: [buildAppointment('2027-04-01T09:00')] }],
  ['a donation of a filed year', { returns: [buildReturn('accepted')], items: [DONATION] }],
])('returns no step for %s', (_description, sources) => {
  expect(listKinds(sources)).toEqual([]);
});

test.each([{ amountCents: 249_99 }, { hasAcknowledgment: true }, { taxYear: 2025 }])(
  'asks for no acknowledgment of a donation with %j',
  (fields) => {
    const sources = { returns: null, items: [{ ...DONATION, ...fields }] };

    expect(listKinds(sources)).not.toContain('missingAcknowledgment');
  },
);

test('keeps the payment step when a pending payment is below the minimum', () => {
  const line = buildLine('2027-04-10', { pendingCents: 10_00 });

  expect(listKinds({ line })).toEqual(['paymentDue']);
});

test.each([
  ['2027-03-31', true],
  ['2027-04-01', false],
])('late on April 1, a payment due on %s has isOverdue %s', (dueDate, isOverdue) => {
  expect(listSteps({ line: buildLine(dueDate) }, '2027-04-01T23:00')).toMatchObject([
    { isOverdue },
  ]);
});

test('selects the earliest upcoming appointment', () => {
  const appointments = [APPOINTMENT, buildAppointment('2027-04-05T09:00')];

  expect(listSteps({ appointments })).toMatchObject([{ date: '2027-04-05' }]);
});
