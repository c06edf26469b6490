import referenceCases from '@/__tests__/fixtures/reference-cases.json';
import { calculateDetailedRefund, getTaxParameters } from '@/domain/tax';

const TOLERANCE_CENTS = 100;

test.each(Object.keys(referenceCases[0].expected))(
  '%s is within $1 of Tax-Calculator for all 600 households',
  (fieldName) => {
    const differences = referenceCases.map(({ id, inputs, expected }) => {
      const actual = calculateDetailedRefund(inputs, getTaxParameters(inputs.taxYear));
      return {
        id,
        isWithinTolerance: Math.abs(actual[fieldName] - expected[fieldName]) <= TOLERANCE_CENTS,
      };
    });

    expect(differences).toHaveLength(600);
    expect(differences.filter(({ isWithinTolerance }) => !isWithinTolerance)).toEqual([]);
  },
);
