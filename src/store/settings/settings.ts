import type { Currency } from '@/domain/money/money';
import type { EnergyUnit } from '@/domain/nutrition/nutrients';
import type { Db, Tx } from '../db/store';

export interface Settings {
  readonly currency: Currency;
  readonly energyUnit: EnergyUnit;
  /** Null follows the device. */
  readonly language: string | null;
}

/** Fixes the currency on first launch, so that travelling does not change what stored amounts mean. */
export async function ensureSettings({ db }: Tx, { code, decimals, symbol }: Currency): Promise<void> {
  await db
    .insertInto('settings')
    .values({
      id: 1,
      currencyCode: code,
      currencyDecimals: decimals,
      currencySymbol: symbol,
      energyUnit: 'kcal',
      language: null,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function loadSettings(db: Db): Promise<Settings> {
  const row = await db.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
  return {
    currency: { code: row.currencyCode, decimals: row.currencyDecimals, symbol: row.currencySymbol },
    energyUnit: row.energyUnit,
    language: row.language,
  };
}

/** The settings that change nothing else. The currency itself goes through `changeCurrency`. */
export async function updateSettings(
  { db }: Tx,
  changes: Partial<Pick<Settings, 'energyUnit' | 'language'> & { currencySymbol: string }>,
): Promise<void> {
  await db.updateTable('settings').set(changes).execute();
}
