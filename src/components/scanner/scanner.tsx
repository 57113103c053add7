import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { codeOf, type Code } from '@/domain/barcodes/code';
import type { Gtin } from '@/domain/barcodes/gtin';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Spinner } from '@/ui/spinner';
import { NoCamera } from './no-camera';
import { TypedCode } from './typed-code';
import { useCameraAccess } from './use-camera-access';
import { Viewfinder } from './viewfinder';

interface Props {
  readonly onCode: (code: Code) => void;
  readonly onEnterManually: () => void;
  /** Reads nothing, as while a sheet covers it. */
  readonly paused?: boolean;
  /** Takes the place of the camera and the field. */
  readonly question?: ReactNode;
}

const styles = StyleSheet.create({ fit: { flexGrow: 0, flexShrink: 1 } });

/** Reads a barcode with the camera, or takes its digits. It shrinks to stay above the keyboard. */
export function Scanner({ onCode, onEnterManually, paused = false, question }: Props): ReactNode {
  const { t } = useTranslation();
  const [camera, setCamera] = useCameraAccess();
  const [lastRead, setLastRead] = useState<Gtin | null>(null);
  // Unmounting is the one way to release the camera on every platform.
  if (!useIsFocused()) return null;
  if (question) return <ScrollView style={styles.fit}>{question}</ScrollView>;
  return (
    <Column gap="md" style={styles.fit}>
      {camera === 'starting' && <Spinner label={t('scanner.starting')} />}
      {camera === 'ready' && (
        <Viewfinder
          lastRead={lastRead}
          paused={paused}
          onFailed={() => setCamera('failed')}
          onRead={(gtin) => {
            setLastRead(gtin);
            onCode(codeOf(gtin));
          }}
        />
      )}
      {(camera === 'denied' || camera === 'failed') && (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.fit}>
          <NoCamera reason={camera} onRetry={() => setCamera('starting')} />
        </ScrollView>
      )}
      <TypedCode onCode={onCode} />
      <Button kind="plain" role="link" label={t('scanner.enterManually')} onPress={onEnterManually} />
    </Column>
  );
}
