import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { parseCode, type Code } from '@/domain/barcodes/code';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';

const styles = StyleSheet.create({ button: { minHeight: 48 } });

/** iOS's keypad of digits has no Enter, hence the button. */
export function TypedCode({ onCode }: { onCode: (code: Code) => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isRefused, setRefused] = useState(false);
  function submit(): void {
    const code = parseCode(text);
    setRefused(!code.ok);
    if (!code.ok) return;
    setText('');
    Keyboard.dismiss();
    onCode(code.value);
  }
  return (
    <Row top>
      <Field
        grow
        hideLabel
        label={t('scanner.typeCode')}
        placeholder={t('scanner.typeCode')}
        keypad="digits"
        value={text}
        error={isRefused ? t('scanner.notABarcode') : null}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Button kind="tonal" label={t('scanner.find')} style={styles.button} onPress={submit} />
    </Row>
  );
}
