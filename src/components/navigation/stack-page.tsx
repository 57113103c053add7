import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import type { ScreenProps } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Page } from './page';
import { useGo } from './use-go';

interface Props extends Pick<ScreenProps, 'footer' | 'scroll' | 'textOnly' | 'children'> {
  readonly title: string;
  /** Buttons at the end of the title's line. */
  readonly actions?: ReactNode;
}

/** A screen above the tabs, with its title and the way back. */
export function StackPage({ title, actions, ...screen }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const header = (
    <Row gap="xs">
      <IconButton icon={ArrowLeft} label={t('common.back')} onPress={go.back} />
      <Text variant="title" role="heading" grow numberOfLines={2}>
        {title}
      </Text>
      {actions}
    </Row>
  );
  return <Page {...screen} header={header} />;
}
