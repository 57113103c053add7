import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/components/format/use-format';
import type { Navigation } from '@/components/navigation/routes';
import { StackPage } from '@/components/navigation/stack-page';
import { useDiscardGuard } from '@/components/navigation/use-discard-guard';
import { PhotoField } from '@/components/photos/photo-field';
import { useSave } from '@/components/store/use-write';
import { draftOf, MAX_NOTES_LENGTH, potOfDraft, readDraft, type RecipeDraft } from '@/domain/recipes/draft';
import type { Recipe } from '@/domain/recipes/recipe';
import { saveRecipe } from '@/store/recipes/recipe-commands';
import type { Focusable } from '@/ui/auto-focus';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { IngredientsField } from './ingredients-field';
import { RunningCost } from './running-cost';
import { YieldFields } from './yield-fields';

interface Props {
  /** Null for a new one. */
  readonly recipe: Recipe | null;
  /** A product that was just made for it. */
  readonly savedProductId: string | undefined;
}

export function RecipeForm({ recipe, savedProductId }: Props): ReactNode {
  const { t } = useTranslation();
  const { format, measureSystem } = usePreferences();
  const navigation = useNavigation<Navigation>();
  const { save, error } = useSave();
  const [opened] = useState(() => ({
    ...draftOf(recipe, format.marks, measureSystem),
    photoFile: recipe?.photoFile ?? null,
  }));
  const [draft, setDraft] = useState(opened);
  const [isChecked, setChecked] = useState(false);
  const [isPicking, setPicking] = useState(false);
  const guard = useDiscardGuard(draft !== opened);
  const nameRef = useRef<Focusable>(null);
  const portionsRef = useRef<Focusable>(null);
  const weightRef = useRef<Focusable>(null);
  const notesRef = useRef<Focusable>(null);
  const change = (changes: Partial<RecipeDraft & { photoFile: string | null }>): void =>
    setDraft((before) => ({ ...before, ...changes }));
  const { details, problems } = readDraft(draft, format.marks);
  const shown = isChecked ? problems : {};
  const pot = potOfDraft(draft, format.marks);

  function submit(): void {
    setChecked(true);
    if (details === null) {
      const wrong = (['name', 'portions', 'weight', 'notes'] as const).find((field) => field in problems);
      if (wrong)
        ({ name: nameRef, portions: portionsRef, weight: weightRef, notes: notesRef })[
          wrong
        ].current?.focus();
      return;
    }
    save(
      (tx) => saveRecipe(tx, { ...details, photoFile: draft.photoFile }, recipe?.id),
      (id) => {
        guard.release();
        if (recipe) navigation.goBack();
        else navigation.replace('Recipe', { id });
      },
    );
  }

  return (
    <StackPage
      title={t(recipe ? 'recipes.editRecipe' : 'recipes.newRecipe')}
      footer={
        <>
          <Notice tone="danger" text={error} />
          <RunningCost pot={pot} buttonLabel={t('common.save')} onPress={submit} />
        </>
      }
    >
      <Card>
        <Row top gap="md">
          <Field
            grow
            ref={nameRef}
            autoFocus={recipe === null}
            label={t('common.name')}
            enterKeyHint="next"
            value={draft.name}
            error={shown.name && format.problem(shown.name)}
            onChangeText={(name) => change({ name })}
            onSubmitEditing={() => portionsRef.current?.focus()}
          />
          <PhotoField
            photoFile={draft.photoFile}
            name={draft.name}
            onChange={(photoFile) => change({ photoFile })}
          />
        </Row>
        <YieldFields
          draft={draft}
          problems={shown}
          portionsRef={portionsRef}
          weightRef={weightRef}
          onChange={change}
          onSubmit={draft.ingredients.length === 0 ? () => setPicking(true) : submit}
        />
      </Card>
      <IngredientsField
        recipeId={recipe?.id ?? null}
        ingredients={draft.ingredients}
        problem={shown.ingredients}
        savedProductId={savedProductId}
        pot={pot}
        isPicking={isPicking}
        onPicking={setPicking}
        onChange={(update) => setDraft((before) => ({ ...before, ingredients: update(before.ingredients) }))}
      />
      <Card>
        <Field
          multiline
          ref={notesRef}
          label={t('recipes.notes')}
          placeholder={t('recipes.form.optional')}
          value={draft.notes}
          error={shown.notes && format.problem(shown.notes, format.number(MAX_NOTES_LENGTH))}
          onChangeText={(notes) => change({ notes })}
        />
      </Card>
      {guard.question}
    </StackPage>
  );
}
