import type { Clock } from '@/store/ports';

export const systemClock: Clock = { now: () => new Date() };
