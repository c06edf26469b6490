import { useDependencies } from '@/contexts/DependenciesContext';
import { useUserServices } from '@/contexts/UserServicesContext';
import type { ExportContext } from '@/services/items/export/exportContext';

import { useItemFormatter } from './useItemFormatter';

export function useExportContext(): ExportContext {
  const { printer } = useDependencies().device;
  const { exportFiles, readPageBytes, retainPages } = useUserServices();
  return { exportFiles, readPageBytes, retainPages, printer, formatter: useItemFormatter() };
}
