import type { TargetHistory } from '@/domain/budget/targets';
import type { EnergyUnit } from '@/domain/nutrition/nutrients';

export interface SettingsTables {
  settings: {
    id: 1;
    currencyCode: string;
    currencyDecimals: number;
    currencySymbol: string;
    energyUnit: EnergyUnit;
    /** Null follows the device. */
    language: string | null;
  };
  budget: TargetHistory['budgets'][number];
  goal: TargetHistory['goals'][number];
}

export const SETTINGS_SCHEMA = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    currencyCode TEXT NOT NULL,
    currencyDecimals INTEGER NOT NULL CHECK (currencyDecimals BETWEEN 0 AND 3),
    currencySymbol TEXT NOT NULL,
    energyUnit TEXT NOT NULL CHECK (energyUnit IN ('kcal', 'kJ')),
    language TEXT
  ) STRICT`,
  `CREATE TABLE budget (
    period TEXT NOT NULL CHECK (period IN ('day', 'week', 'month')),
    fromDay TEXT NOT NULL,
    amountMinor INTEGER CHECK (amountMinor > 0),
    PRIMARY KEY (period, fromDay)
  ) STRICT`,
  `CREATE TABLE goal (
    nutrient TEXT NOT NULL CHECK (nutrient IN ('kcal', 'protein', 'carbs', 'fat')),
    fromDay TEXT NOT NULL,
    amount REAL CHECK (amount > 0),
    PRIMARY KEY (nutrient, fromDay)
  ) STRICT`,
];
