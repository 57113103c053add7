import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/navigation/tab-page';
import { useReadAhead } from '@/components/store/use-read';
import { loadEatenFoods } from '@/store/diary/eaten-foods';
import { Field } from '@/ui/field';
import { DayList } from './day-list';
import { FoodHistory } from './food-history';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const readAhead = useReadAhead();
  return (
    <TabPage scroll={false}>
      <Field
        hideLabel
        keypad="search"
        label={t('diary.history.search')}
        placeholder={t('diary.history.placeholder')}
        value={search}
        onFocus={() => readAhead(loadEatenFoods)}
        onChangeText={setSearch}
      />
      {search.trim() === '' ? <DayList /> : <FoodHistory search={search} />}
    </TabPage>
  );
}
