import { screen } from '@testing-library/react-native';

import {
  enterFields,
  findResult,
  renderEstimator,
} from '@/__tests__/support/estimatorInteractions';
import { enterText, openTab, pressButton, selectOption } from '@/__tests__/support/interactions';
import { renderSignedInApp } from '@/__tests__/support/renderApp';
import { createTestJpeg } from '@/__tests__/support/testJpeg';
import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createTestEstimate } from '@/dev/seed/estimates';
import { createTestItem } from '@/dev/seed/items';
import { createTestUser } from '@/dev/seed/users';

/** Creates a user with one $50 donation. */
async function createDonor(taxYear = 2026, category = 'money') {
  const user = await createTestUser();
  const gift = { kind: 'donation', charityName: 'Pantry', amountCents: 50_00 };
  await createTestItem(user, { ...gift, category, date: `${taxYear}-06-01` }, [createTestJpeg()]);
  return user;
}

async function renderSummary({ taxYear = 2026, category = 'money', estimates = [] }) {
  const user = await createDonor(taxYear, category);
  for (const overrides of estimates) await createTestEstimate(user, { taxYear, ...overrides });
  await renderSignedInApp(user, { clock: createFakeClock('2027-02-01T12:00:00') });
  await openTab('Taxes');
  await pressButton(/^Captured items/);
  await pressButton(`${taxYear} summary`);
}

describe('estimator', () => {
  test('applies the captured donations in one tap, with the section collapsed', async () => {
    await renderEstimator({ user: await createDonor() });
    await enterFields({ Wages: '40000', 'Federal tax withheld': '5000' });

    await pressButton('Use $50.00');

    expect(await findResult('$2,386.00 refund')).toBeOnTheScreen();
  });

  test('replaces a smaller typed amount instead of adding to it', async () => {
    await renderEstimator({ user: await createDonor() });
    await enterText('Money donations', '20');

    await pressButton('Use $50.00');

    expect(await screen.findByDisplayValue('50.00')).toBeOnTheScreen();
  });

  test('removes the offer when the typed amount covers it', async () => {
    await renderEstimator({ user: await createDonor() });

    await enterText('Money donations', '80');

    expect(screen.queryByText('Use $50.00')).not.toBeOnTheScreen();
  });

  test('removes the offer when another tax year is selected', async () => {
    await renderEstimator({ user: await createDonor() });
    await screen.findByText('Use $50.00');

    await selectOption('Tax year', '2025');

    expect(screen.queryByText('Use $50.00')).not.toBeOnTheScreen();
  });
});

describe('year summary', () => {
  test('shows that a $50 gift adds $6.00', async () => {
    await renderSummary({ estimates: [{}] });

    expect(await screen.findByText('Giving $50.00 adds $6.00 to your refund.')).toBeOnTheScreen();
  });

  test('uses the latest estimate of its own tax year', async () => {
    await renderSummary({ estimates: [{}, { withheldCents: 6_000_00 }, { taxYear: 2025 }] });

    expect(await screen.findByLabelText('With it, $3,386.00 refund')).toBeOnTheScreen();
  });

  test('mentions no refund to a user who owes tax', async () => {
    await renderSummary({ estimates: [{ withheldCents: 0 }] });

    expect(await screen.findByText('Giving $50.00 lowers your tax by $6.00.')).toBeOnTheScreen();
  });

  test('opens the estimate with the donations added', async () => {
    await renderSummary({ estimates: [{ cashDonationCents: 20_00 }] });

    await pressButton('Add to my estimate');

    expect(await findResult('$2,386.00 refund')).toBeOnTheScreen();
  });

  test('does not offer to add donations that the estimate includes', async () => {
    await renderSummary({ estimates: [{ cashDonationCents: 50_00 }] });

    await screen.findByText(/^Your estimate already counts this/);

    expect(screen.queryByText('Add to my estimate')).not.toBeOnTheScreen();
  });

  test('explains why a gift changes nothing', async () => {
    await renderSummary({ taxYear: 2025, estimates: [{}] });

    expect(
      await screen.findByText("Giving $50.00 doesn't change your estimate."),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^In 2025, donations count only if you itemize/)).toBeOnTheScreen();
  });

  test('explains why donated goods are excluded', async () => {
    await renderSummary({ category: 'goods' });

    expect(await screen.findByText(/^Your \$50.00 in donated goods/)).toBeOnTheScreen();
  });

  test('opens a new estimate for a tax year that has none', async () => {
    await renderSummary({ taxYear: 2025 });

    await pressButton('Make an estimate');

    expect(await screen.findByRole('button', { name: 'Tax year, 2025' })).toBeOnTheScreen();
  });

  test('states that a tax year has no parameters', async () => {
    await renderSummary({ taxYear: 2020 });

    expect(await screen.findByText(/^We don't have the tax figures for 2020/)).toBeOnTheScreen();
  });
});
