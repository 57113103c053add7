import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_CSV_BYTES, MAX_CSV_ROWS, MAX_PRODUCT_ROWS, MAX_ROW_LENGTH } from '@/domain/csv/limits';
import { daysCovered, type Answers, type Reading } from '@/domain/csv/reading';
import { importReading } from '@/store/csv/import-commands';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { useServices } from '../store/services';
import { failureText } from '../store/use-write';
import { useLongWork } from '../work/use-long-work';
import { WorkProgress } from '../work/work-progress';
import { FileQuestions, MealQuestions } from './import-questions';
import type { Imported } from './import-result';
import { ExampleRows, ImportSummary } from './import-summary';
import { RowProblems } from './row-problems';
import { useCsvPreview } from './use-csv-preview';

export interface CsvFileProps {
  readonly bytes: Uint8Array;
  readonly name: string;
  readonly onClose: () => void;
}

const LIMITS = {
  megabytes: MAX_CSV_BYTES / 1e6,
  rows: MAX_CSV_ROWS,
  products: MAX_PRODUCT_ROWS,
  characters: MAX_ROW_LENGTH,
};

/** Closing it cancels whatever is running. */
export function ImportSheet({
  bytes,
  name,
  onClose,
  onImported,
}: CsvFileProps & { onImported: (result: Imported) => void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices();
  const [reading, saving] = [useLongWork(), useLongWork()];
  const { outcome: preview, answer } = useCsvPreview(bytes, reading);
  const [error, setError] = useState<string | null>(null);

  function save(rows: Reading): void {
    setError(null);
    saving
      .run(async (onProgress) => ({
        record: await store.write((tx) => importReading(tx, name, rows, onProgress)),
        unreadRows: rows.problems.length,
        lastDay: daysCovered(rows.entries)?.to ?? null,
      }))
      .then(
        (result) => result && onImported(result),
        (failure: unknown) => setError(failureText(failure, t)),
      );
  }

  if (preview === null) {
    return (
      <Sheet title={name} onClose={onClose}>
        <WorkProgress label={t('csv.reading')} done={reading.done ?? 0} onCancel={onClose} />
      </Sheet>
    );
  }
  if (typeof preview === 'string') {
    return (
      <Sheet title={t('csv.refusedTitle')} subtitle={name} onClose={onClose}>
        <Notice tone="danger" text={t(`csv.refused.${preview}`, LIMITS)} />
      </Sheet>
    );
  }

  const { needsAnswer, entries, products, problems } = preview.reading;
  const onAnswer = (changes: Answers): void => (saving.done === null ? answer(preview, changes) : undefined);
  // Most answers are worked in at once, so progress is shown only once there is some.
  const footer = reading.done ? (
    <WorkProgress label={t('csv.reading')} done={reading.done} onCancel={reading.cancel} />
  ) : saving.done !== null ? (
    <WorkProgress label={t('csv.importing')} done={saving.done} onCancel={saving.cancel} />
  ) : (
    <>
      <Notice tone="danger" text={error} />
      <Button
        label={t('csv.import')}
        disabled={needsAnswer || reading.done !== null || entries.length + products.length === 0}
        onPress={() => save(preview.reading)}
      />
    </>
  );
  return (
    <Sheet title={t(`csv.kinds.${preview.table.kind}`)} subtitle={name} onClose={onClose} footer={footer}>
      {needsAnswer ? <Notice text={t('csv.ask.first')} /> : <ImportSummary preview={preview} />}
      <FileQuestions preview={preview} onAnswer={onAnswer} />
      {!needsAnswer && (
        <>
          <RowProblems problems={problems} />
          <MealQuestions preview={preview} onAnswer={onAnswer} />
          <ExampleRows reading={preview.reading} />
        </>
      )}
    </Sheet>
  );
}
