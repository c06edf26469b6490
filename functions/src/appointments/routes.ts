import { appointmentDetailsSchema, bookingRequestSchema } from '@/domain/appointments/appointment';
import { getUserId } from '@/functions/src/http/authentication';
import { parseIdParameter, parseRequest } from '@/functions/src/http/parseRequest';
import type { RouteRegistrar } from '@/functions/src/http/routers';

import { bookAppointment } from './booking';
import { completeAppointment, listOfficeAppointments, timeRangeSchema } from './officeAppointments';
import { listSlots } from './slots';
import { cancelAppointment, listUserAppointments, rescheduleAppointment } from './userAppointments';

export const registerAppointmentRoutes: RouteRegistrar = (
  { userRouter, backOfficeRouter },
  dependencies,
) => {
  userRouter.get('/offices/:officeId/slots', async (request, response) => {
    const officeId = parseIdParameter(request, 'officeId');
    response.json({ officeId, slots: await listSlots(dependencies, officeId) });
  });

  userRouter.get('/appointments', async (_request, response) => {
    response.json({ appointments: await listUserAppointments(dependencies, getUserId(response)) });
  });

  // A deleted account's unexpired token must not reserve a slot that nobody can free.
  userRouter.post('/appointments', async (request, response) => {
    const booking = parseRequest(bookingRequestSchema, request.body);
    const result = await bookAppointment(dependencies, getUserId(response), booking);
    response.status(result.isCreated ? 201 : 200).json(result.appointment);
  });

  userRouter.put('/appointments/:appointmentId', async (request, response) => {
    const appointmentId = parseIdParameter(request, 'appointmentId');
    const details = parseRequest(appointmentDetailsSchema, request.body);
    response.json(
      await rescheduleAppointment(dependencies, getUserId(response), appointmentId, details),
    );
  });

  userRouter.post('/appointments/:appointmentId/cancel', async (request, response) => {
    const appointmentId = parseIdParameter(request, 'appointmentId');
    response.json(await cancelAppointment(dependencies, getUserId(response), appointmentId));
  });

  backOfficeRouter.get('/offices/:officeId/appointments', async (request, response) => {
    const officeId = parseIdParameter(request, 'officeId');
    const timeRange = parseRequest(timeRangeSchema, request.query);
    response.json({
      appointments: await listOfficeAppointments(dependencies, officeId, timeRange),
    });
  });

  backOfficeRouter.post(
    '/offices/:officeId/appointments/:appointmentId/complete',
    async (request, response) => {
      const officeId = parseIdParameter(request, 'officeId');
      const appointmentId = parseIdParameter(request, 'appointmentId');
      await completeAppointment(dependencies, officeId, appointmentId);
      response.status(204).end();
    },
  );
};
