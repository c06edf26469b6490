import { getRejectionCause, getResubmissionDeadline } from '@/domain/returns/rejection';

test.each([
  ['IND-031-04', 'prior_year_agi'],
  ['IND-032-04', 'spouse_prior_year_agi'],
  ['IND-180-01', 'identity_pin_wrong'],
  ['IND-181-01', 'identity_pin_missing'],
  ['F8962-070', 'marketplace_form_missing'],
  ['R0000-500-01', 'filer_name'],
  ['R0000-503-02', 'spouse_name'],
  ['R0000-504-02', 'dependent_name'],
  ['SEIC-F1040-501-02', 'qualifying_child_name'],
  ['IND-507', 'dependent_already_claimed'],
  ['IND-452', 'already_filed'],
  ['FW2-502', 'employer_number'],
  ['IND-524', 'birth_date'],
  ['ind-507-01', 'dependent_already_claimed'],
  ['IND-5071', 'other'],
  ['X0000-005', 'other'],
  [null, 'other'],
])('maps the reject code %s to %s', (rejectCode, expectedCause) => {
  expect(getRejectionCause(rejectCode)).toBe(expectedCause);
});

function buildSubmittedReturn(at) {
  return { taxYear: 2026, statusHistory: [{ status: 'submitted', at }] };
}

test('allows a resubmission until April 20 for a return submitted late on April 15', () => {
  const taxReturn = buildSubmittedReturn('2027-04-16T06:30:00Z');

  expect(getResubmissionDeadline(taxReturn, '2027-04-20')).toBe('2027-04-20');
});

test('returns no resubmission deadline for a return first submitted on April 16', () => {
  const taxReturn = buildSubmittedReturn('2027-04-16T18:00:00Z');

  expect(getResubmissionDeadline(taxReturn, '2027-04-17')).toBeNull();
});

test('returns no resubmission deadline after it has passed', () => {
  const taxReturn = buildSubmittedReturn('2027-02-01T18:00:00Z');

  expect(getResubmissionDeadline(taxReturn, '2027-04-21')).toBeNull();
});
