import { registerRootComponent } from 'expo';

import type { AppDependencies } from '@/services/dependencies';

import { App } from './App';

export function registerApp(dependencies: AppDependencies): void {
  registerRootComponent(() => <App dependencies={dependencies} />);
}
