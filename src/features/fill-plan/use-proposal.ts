import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useServices } from '@/components/store/services';
import type { Proposal } from '@/domain/planning/proposal';
import { NO_WISHES, type PlanInput, type Wishes } from '@/domain/planning/request';
import { steadied, type Revision } from '@/domain/planning/revisions';
import type { Store } from '@/store/db/store';

/** The screen gets the thread back about once a frame. Timers are too slow to wait for after every solve. */
const SLICE_MS = 12;

/** What was excluded holds for later proposals too, until the app is closed. */
const exclusions = new WeakMap<Store, Wishes['excludedFoods']>();

interface Solved {
  readonly input: PlanInput;
  readonly revision: Revision;
  readonly proposal: Proposal;
}

interface Proposing {
  /** The last one stays on show while the next is worked out. */
  readonly proposal: Proposal | null;
  readonly wishes: Wishes;
  readonly isWorking: boolean;
  revise(revision: Revision): void;
}

export function useProposal(input: PlanInput | undefined): Proposing {
  const { showBoundary } = useErrorBoundary();
  const { store } = useServices();
  const [asked, setAsked] = useState<{ revision: Revision; basis: Solved | null }>({
    revision: {
      wishes: { ...NO_WISHES, excludedFoods: exclusions.get(store) ?? NO_WISHES.excludedFoods },
      reopens: () => true,
    },
    basis: null,
  });
  const [solved, setSolved] = useState<Solved | null>(null);

  useEffect(() => {
    if (!input) return undefined;
    const { revision, basis } = asked;
    // Once the diary or a price has changed, the last proposal no longer holds for any day.
    const wishes = basis?.input === input ? steadied(revision, basis.proposal) : revision.wishes;
    let isStale = false;
    let sliceEnd = 0;
    const pause = async (): Promise<void> => {
      if (performance.now() >= sliceEnd) {
        await new Promise((resolve) => setTimeout(resolve));
        sliceEnd = performance.now() + SLICE_MS;
      }
      if (isStale) throw new Error('This proposal is no longer wanted.');
    };
    // Screens are loaded ahead of need, and the solver should not be.
    import('@/domain/planning/fill-plan')
      .then(({ fillPlan }) => fillPlan(input, wishes, pause))
      .then(
        (proposal) => isStale || setSolved({ input, revision, proposal }),
        (failure: unknown) => isStale || showBoundary(failure),
      );
    return () => {
      isStale = true;
    };
  }, [input, asked, showBoundary]);

  const isWorking = solved?.input !== input || solved?.revision !== asked.revision;
  return {
    proposal: solved?.proposal ?? null,
    wishes: asked.revision.wishes,
    isWorking,
    revise: (revision) => {
      exclusions.set(store, revision.wishes.excludedFoods);
      setAsked({ revision, basis: isWorking ? null : solved });
    },
  };
}
