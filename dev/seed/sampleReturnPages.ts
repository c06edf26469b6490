import { getExpectedDepositCents } from '@/domain/returns/refundDeposit';
import type { ReturnDetails } from '@/domain/returns/taxReturn';

import type { SeedReturn } from './returns';
import type { FormPage } from './sampleFormPdf';

export type SampleReturn = SeedReturn &
  Pick<ReturnDetails, 'preparationFeeCents' | 'advanceRepaymentCents'>;

// Illustrative amounts for a head of household with one child. They follow no one year's law.
const WAGES_CENTS = 38_400_00;
const DEDUCTION_CENTS = 23_600_00;
const TAXABLE_INCOME_CENTS = WAGES_CENTS - DEDUCTION_CENTS;
const TAX_CENTS = TAXABLE_INCOME_CENTS / 10;
const CHILD_CREDIT_CENTS = 2_200_00;
const REFUNDABLE_CHILD_CREDIT_CENTS = CHILD_CREDIT_CENTS - TAX_CENTS;
const EARNED_INCOME_CREDIT_CENTS = 1_920_00;

/** Returns four pages whose lines add up to the return's `refundCents`. */
export function buildReturnPages(filerName: string, sampleReturn: SampleReturn): FormPage[] {
  const { taxYear, refundCents, preparationFeeCents, advanceRepaymentCents } = sampleReturn;
  const withheldCents = refundCents - EARNED_INCOME_CREDIT_CENTS - REFUNDABLE_CHILD_CREDIT_CENTS;
  const subtitle = `Tax year ${taxYear}   |   ${filerName}   |   SSN XXX-XX-0000`;
  return [
    {
      title: 'Form 1040: U.S. Individual Income Tax Return',
      subtitle,
      rowsBySection: {
        Filer: [
          ['Name', filerName],
          ['Home address', '18 Elm Court, Apt. 4B'],
          ['City, state and ZIP code', 'New York, NY 10001'],
          ['Filing status', 'Head of household'],
          ['Dependents', '1'],
        ],
        Income: [
          ['Wages from Form W-2, box 1', WAGES_CENTS],
          ['Taxable interest', 0],
          ['Pensions and annuities', 0],
          ['Other income', 0],
          ['Total income', WAGES_CENTS],
        ],
        Deductions: [
          ['Adjustments to income', 0],
          ['Adjusted gross income', WAGES_CENTS],
          ['Standard deduction', DEDUCTION_CENTS],
          ['Taxable income', TAXABLE_INCOME_CENTS],
        ],
      },
    },
    {
      title: 'Form 1040, page 2',
      subtitle,
      rowsBySection: {
        'Tax and credits': [
          ['Tax', TAX_CENTS],
          ['Child tax credit, from Schedule 8812', TAX_CENTS],
          ['Other taxes', 0],
          ['Total tax', 0],
        ],
        Payments: [
          ['Federal income tax withheld', withheldCents],
          ['Earned income credit', EARNED_INCOME_CREDIT_CENTS],
          ['Additional child tax credit', REFUNDABLE_CHILD_CREDIT_CENTS],
          ['Total payments', refundCents],
        ],
        Result: [
          ['Refund', refundCents],
          ['Amount you owe', 0],
        ],
      },
    },
    {
      title: 'Schedule 8812: Credits for Qualifying Children',
      subtitle,
      rowsBySection: {
        'Child tax credit': [
          ['Children under 17', '1'],
          ['Credit before limits', CHILD_CREDIT_CENTS],
          ['Credit applied to tax', TAX_CENTS],
          ['Additional child tax credit', REFUNDABLE_CHILD_CREDIT_CENTS],
        ],
      },
    },
    {
      title: "Preparer's refund statement",
      subtitle,
      rowsBySection: {
        'From refund to deposit': [
          ['Federal refund', refundCents],
          ['Less preparation fee', preparationFeeCents],
          ['Less advance repayment', advanceRepaymentCents],
          ['Deposit to prepaid card', getExpectedDepositCents(sampleReturn)],
        ],
      },
    },
  ];
}
