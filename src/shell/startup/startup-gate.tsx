import { useEffect, useState, type ReactNode } from 'react';
import type { Services } from '@/components/store/services';
import { lazyPart } from '@/ui/lazy-part';
import { keepTidy } from './keep-tidy';
import { startDiary, type Startup } from './start-diary';

const StartupNotice = lazyPart(async () => (await import('./startup-notice')).StartupNotice);

/** Shows its children once the diary is open, and otherwise why it is not. */
export function StartupGate({ children }: { children: (services: Services) => ReactNode }): ReactNode {
  const [startup, setStartup] = useState<Startup>({ state: 'opening' });
  useEffect(() => startDiary(setStartup), []);
  const services = startup.state === 'open' ? startup.services : null;
  useEffect(() => (services ? keepTidy(services) : undefined), [services]);

  if (startup.state === 'opening') return null;
  return startup.state === 'open' ? children(startup.services) : <StartupNotice startup={startup} />;
}
