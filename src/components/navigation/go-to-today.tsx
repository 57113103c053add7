import { useEffect } from 'react';
import { useGo } from './use-go';

/** What a screen renders when its link points at something that is not there. */
export function GoToToday(): null {
  const go = useGo();
  useEffect(() => go.toSection('Day'), [go]);
  return null;
}
