import { listNextSteps, type NextStep } from '@/domain/nextSteps';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import { useCredit } from '@/hooks/credit/useCredit';
import { useSavedEstimates } from '@/hooks/estimates/useSavedEstimates';
import { useReturns } from '@/hooks/returns/useReturns';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';

export function useNextSteps(): NextStep[] {
  const sources = {
    returns: useReturns().data,
    line: useCredit().line,
    items: useCapturedItems().items,
    appointments: useAppointments().data,
    estimates: useSavedEstimates().data,
  };
  return listNextSteps(sources, useCurrentTimeMs());
}
