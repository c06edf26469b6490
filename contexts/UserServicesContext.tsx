import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactElement } from 'react';

import type { UserServices } from '@/services/userServices';

import { useRequiredContext } from './useRequiredContext';

const UserServicesContext = createContext<UserServices | null>(null);

export function UserServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: UserServices }>): ReactElement {
  return (
    <UserServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </UserServicesContext>
  );
}

export function useUserServices(): UserServices {
  return useRequiredContext(UserServicesContext, 'UserServicesContext');
}
