import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/format/use-format';
import { openList } from '@/platform/reference';
import { loadListInfo, type InfoOf } from '@/store/reference/list-info';
import type { ListName } from '@/store/reference/tables';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Spinner } from '@/ui/spinner';
import { Text } from '@/ui/text';

interface Props<List extends ListName> {
  readonly list: List;
  readonly title: string;
  readonly children: (info: InfoOf[List]) => ReactNode;
}

/** A card about one built-in list, which may still be loading. */
export function ListCard<List extends ListName>({ list, title, children }: Props<List>): ReactNode {
  const { t } = useTranslation();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['listInfo', list],
    queryFn: () => loadListInfo(openList, list),
  });
  return (
    <Card title={title} testID={`about-${list}`}>
      {data ? (
        children(data)
      ) : isFetching ? (
        <Spinner label={t('foodData.loading')} />
      ) : (
        <>
          <Notice tone="danger" text={t('foodData.failed')} />
          <Button label={t('common.tryAgain')} onPress={() => void refetch()} />
        </>
      )}
    </Card>
  );
}

interface SourceProps {
  readonly name: string;
  readonly count: number;
  readonly notes: readonly string[];
}

export function Source({ name, count, notes }: SourceProps): ReactNode {
  const format = useFormat();
  return (
    <Column gap="xs">
      <Row top gap="md">
        <Text grow>{name}</Text>
        <Text variant="strong">{format.number(count)}</Text>
      </Row>
      {notes.map((note) => (
        <Text key={note} variant="note" selectable>
          {note}
        </Text>
      ))}
    </Column>
  );
}
