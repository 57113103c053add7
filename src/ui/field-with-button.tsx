import type { ReactNode } from 'react';
import { Field, type FieldProps } from './field';
import { Column, Row } from './layout';
import { Text } from './text';

/** A field with a button at its end, under one label. */
export function FieldWithButton({ beside, ...field }: FieldProps & { beside: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" tone="quiet" aria-hidden>
        {field.label}
      </Text>
      <Row top gap="xs">
        <Field {...field} hideLabel grow />
        {beside}
      </Row>
    </Column>
  );
}
