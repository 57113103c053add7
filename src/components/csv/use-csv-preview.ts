import { useEffect, useEffectEvent, useState } from 'react';
import { surveyNotation, type Notation } from '@/domain/csv/notation';
import { readRows, type Answers, type Reading } from '@/domain/csv/reading';
import { readTable, type FileProblem, type Table } from '@/domain/csv/table';
import { between, type OnProgress } from '@/domain/work/progress';
import { countsOf, planImport, type ImportCounts } from '@/store/csv/import-plan';
import { usePreferences } from '../format/use-format';
import { useServices } from '../store/services';
import { useToday } from '../store/use-today';
import type { LongWork } from '../work/use-long-work';

export interface Preview {
  readonly table: Table;
  readonly notation: Notation;
  readonly answers: Answers;
  readonly reading: Reading;
  /** What an import would add. */
  readonly fresh: ImportCounts;
}

export type Refusal = FileProblem | 'failed';

export interface CsvPreview {
  /** Null until the file has been read. */
  readonly outcome: Preview | Refusal | null;
  answer(preview: Preview, changes: Answers): void;
}

/** Reads a file once, and its rows again after each answer. Nothing is written. */
export function useCsvPreview(bytes: Uint8Array, { run }: LongWork): CsvPreview {
  const { store } = useServices();
  const { settings, measureSystem } = usePreferences();
  const target = { currency: settings.currency, system: measureSystem, today: useToday() };
  const [outcome, setOutcome] = useState<CsvPreview['outcome']>(null);

  async function previewOf(
    table: Table,
    notation: Notation,
    answers: Answers,
    onProgress: OnProgress,
  ): Promise<Preview> {
    const reading = await readRows(table, notation, answers, target, between(0, 0.7, onProgress));
    const plan = await store.read((db) => planImport(db, reading, between(0.7, 1, onProgress)));
    return { table, notation, answers, reading, fresh: countsOf(plan) };
  }

  function show(job: (onProgress: OnProgress) => Promise<Preview | Refusal>): void {
    run(job).then(
      (result) => result && setOutcome(result),
      () => setOutcome('failed'),
    );
  }

  const open = useEffectEvent(() =>
    show(async (onProgress) => {
      const table = await readTable(bytes, between(0, 0.25, onProgress));
      if (!table.ok) return table.problem;
      const notation = await surveyNotation(table.value, target.currency, between(0.25, 0.4, onProgress));
      return previewOf(table.value, notation, {}, between(0.4, 1, onProgress));
    }),
  );
  useEffect(() => open(), []);

  return {
    outcome,
    answer: ({ table, notation, answers }, changes) =>
      show((onProgress) => previewOf(table, notation, { ...answers, ...changes }, onProgress)),
  };
}
