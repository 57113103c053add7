import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { NUTRIENTS } from '@/domain/nutrition/nutrients';
import type { ProductDraft } from '@/domain/products/draft';
import type { DraftField, DraftProblem, DraftProblems } from '@/domain/products/draft-problems';
import { BRIDGES } from '@/domain/products/draft-sizes';
import { editDraft, rebasedDraft } from '@/domain/products/edit-draft';
import { readDraft, type DraftReading } from '@/domain/products/read-draft';
import type { Focusable } from '@/ui/auto-focus';
import type { FieldProps } from '@/ui/field';

type TextField = Extract<DraftField, keyof ProductDraft>;

export type BoundField = Omit<FieldProps, 'label'>;

export interface ProductFormState extends DraftReading {
  readonly draft: ProductDraft;
  readonly isChanged: boolean;
  /** Save has been tried, so every problem is shown. */
  readonly isTried: boolean;
  edit(changes: Partial<ProductDraft>): void;
  field(name: TextField): BoundField;
  /** For a field whose text is not a plain member of the draft. */
  customField(name: DraftField, value: string, onChangeText: (text: string) => void): BoundField;
  focus(name: DraftField): void;
  submit(): void;
}

interface Options {
  readonly initial: ProductDraft;
  readonly focusFirst?: DraftField;
  readonly onSubmit: (form: ProductFormState) => void;
}

/** From top to bottom. */
const ORDER: readonly DraftField[] = [
  'name',
  'brand',
  'packCount',
  'price',
  'servingCount',
  ...BRIDGES,
  ...NUTRIENTS,
  'barcode',
];

/** A measure that cannot be converted is mended at the field that would convert it, so it is shown there. */
function placed(problems: DraftProblems): DraftProblems {
  const shown: DraftProblems = {};
  for (const [field, found] of Object.entries(problems) as [DraftField, DraftProblem][]) {
    const bridge =
      found.problem === 'needsPieceWeight' ? 'pieceGrams' : found.problem === 'needsDensity' && 'density';
    shown[bridge || field] ??= found;
  }
  return shown;
}

export function useProductForm({ initial, focusFirst, onSubmit }: Options): ProductFormState {
  const { t } = useTranslation();
  const format = useFormat();
  const [base, setBase] = useState(initial);
  const [draft, setDraft] = useState(initial);
  const [isTried, setTried] = useState(false);
  const [visited, setVisited] = useState<readonly DraftField[]>([]);
  const [inputs] = useState(() => new Map<DraftField, Focusable | null>());
  if (initial !== base) {
    setBase(initial);
    setDraft(rebasedDraft(draft, base, initial));
  }
  const reading = readDraft(draft, format);
  const problems = placed(reading.problems);

  function messageOf({ problem, max }: DraftProblem): string {
    if (problem === 'notABarcode') return t('scanner.notABarcode');
    if (problem === 'needsPieceWeight' || problem === 'needsDensity' || problem === 'repeatedPortion') {
      return t(`products.form.${problem}`);
    }
    return format.problem(problem, max === undefined ? undefined : format.number(max, 3));
  }

  // Enter visits what is still empty, and then saves. A label that came filled in is taken as complete.
  const stops: readonly TextField[] = ['name', 'packCount', 'price', ...(base.untouched ? [] : NUTRIENTS)];
  const nextStop = (name: DraftField): DraftField | undefined =>
    stops.find(
      (stop) => ORDER.includes(name) && ORDER.indexOf(stop) > ORDER.indexOf(name) && draft[stop] === '',
    );

  const form: ProductFormState = {
    ...reading,
    problems,
    draft,
    isTried,
    isChanged: JSON.stringify(draft) !== JSON.stringify(base),
    edit: (changes) => setDraft((now) => editDraft(now, changes, format.marks)),
    field: (name) => form.customField(name, draft[name], (text) => form.edit({ [name]: text })),
    customField(name, value, onChangeText) {
      const problem = problems[name];
      const next = nextStop(name);
      return {
        value,
        onChangeText,
        ref: (input) => void inputs.set(name, input),
        autoFocus: name === focusFirst,
        // Half-typed text is no mistake yet, and nor is a field that was only passed through.
        error: problem && (isTried || (visited.includes(name) && value !== '')) ? messageOf(problem) : null,
        onBlur: () =>
          setVisited((names) => (value === '' || names.includes(name) ? names : [...names, name])),
        enterKeyHint: next ? 'next' : 'done',
        onSubmitEditing: () => (next ? form.focus(next) : form.submit()),
      };
    },
    focus: (name) => inputs.get(name)?.focus(),
    submit() {
      setTried(true);
      const field = [...ORDER, ...(Object.keys(problems) as DraftField[])].find((name) => problems[name]);
      // A field that was folded away is there by the next frame.
      if (field) requestAnimationFrame(() => form.focus(field));
      else onSubmit(form);
    },
  };
  return form;
}
