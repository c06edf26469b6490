import { storeAppointment } from '@/__tests__/support/storedAppointments';
import { createLinkedTestUser } from '@/dev/seed/customers';
import { seedSampleAppointments } from '@/dev/seed/sampleAppointments';
import { createTestUser } from '@/dev/seed/users';
import { DAY_MS, HOUR_MS } from '@/domain/clock';

import { test } from './preview';

test('offices and booking', async ({ preview, context, page }) => {
  const { t } = preview;
  const selectLastTime = () =>
    page
      .getByRole('radio', { name: /^\d+:00/ })
      .last()
      .click();
  await preview.signIn(await createTestUser({ homeZip: '10001' }));
  await preview.openTab('Taxes');
  await preview.pressRow(t('appointments.list.title'));
  await preview.expectText(t('appointments.list.empty.title'));
  await preview.saveScreenshot('appointments-empty');
  await preview.pressButton(t('appointments.book.title'));
  await preview.pressButton(t('locations.zip.search'));
  await preview.expectText(t('locations.sample.warning_other'));
  await preview.saveScreenshot('offices');
  await preview.pressRow(t('locations.sample.badge'));
  await preview.saveScreenshot('offices-detail');
  await preview.scrollBy(1000);
  await preview.saveScreenshot('offices-detail-hours');

  await preview.pressButton(t('locations.offices.book'));
  await preview.findControl('button', t('appointments.form.nextMonth')).waitFor();
  await preview.saveScreenshot('booking');
  await preview.pressButton(t('appointments.form.nextMonth'));
  await page
    .getByRole('radio', { name: /\d{4}$/, disabled: false })
    .last()
    .click();
  await selectLastTime();
  await preview.scrollBy(1000);
  await context.setOffline(true);
  await preview.saveScreenshot('booking-offline');
  await context.setOffline(false);

  const error = { code: 'slot_unavailable', message: 'Slot no longer available' };
  await page.route('**/appointments', (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 409, json: { error } })
      : route.continue(),
  );
  await preview.pressButton(t('appointments.book.confirm'));
  await preview.expectText(t('errors.slot_unavailable'));
  await preview.saveScreenshot('booking-conflict');
  await page.unrouteAll();
  await selectLastTime();
  await preview.enterText(t('appointments.form.note'), 'I have two W-2s.');
  await preview.pressButton(t('appointments.book.confirm'));
  await preview.expectText(t('appointments.calendar.add'));
  await preview.saveScreenshot('booking-confirmed');
});

test('upcoming and past appointments', async ({ preview, context }) => {
  const { t } = preview;
  const user = await createLinkedTestUser();
  const nextHourMs = Math.ceil(Date.now() / HOUR_MS) * HOUR_MS;
  await seedSampleAppointments(user);
  await storeAppointment(user, nextHourMs, { service: 'question' });
  await storeAppointment(user, nextHourMs - 20 * DAY_MS, { service: 'review', state: 'cancelled' });
  await storeAppointment(user, nextHourMs - 300 * DAY_MS, { state: 'completed' });
  await preview.signIn(user);
  await preview.openTab('Taxes');
  await preview.pressRow(t('appointments.list.title'));
  await preview.expectText(t('appointments.list.upcoming'));
  await preview.saveScreenshot('appointments');
  await preview.pressRow(t('appointments.services.question'));
  await preview.saveScreenshot('appointments-detail');
  await preview.scrollBy(2000);
  await preview.saveScreenshot('appointments-detail-late');
  await preview.goBack();

  await preview.pressRow(t('locations.sample.badge'));
  await preview.pressButton(t('appointments.cancel.start'));
  await preview.saveScreenshot('appointments-cancel');
  await preview.pressButton(t('appointments.cancel.keep'));
  await preview.saveScreenshot('appointments-detail-actions');
  await preview.pressButton(t('appointments.reschedule.title'));
  await preview.expectText(t('appointments.reschedule.current'));
  await preview.saveScreenshot('appointments-reschedule');
  await preview.goBack();
  await context.setOffline(true);
  await preview.saveScreenshot('appointments-detail-offline');
});
