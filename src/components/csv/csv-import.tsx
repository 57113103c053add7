import { useState, type ReactNode } from 'react';
import { ImportResult, type Imported } from './import-result';
import { ImportSheet, type CsvFileProps } from './import-sheet';

/** A sheet that previews and imports a file, and then a card with the result. Give each file its own key. */
export function CsvImport(file: CsvFileProps): ReactNode {
  const [imported, setImported] = useState<Imported | null>(null);
  return imported ? (
    <ImportResult {...imported} onClose={file.onClose} />
  ) : (
    <ImportSheet {...file} onImported={setImported} />
  );
}
