import { useId, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { isStraySecondTap } from './second-tap';
import { TOUCH } from './tokens';

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
  readonly style?: ViewProps['style'];
  readonly children: ReactNode;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

/** The base of everything tappable: a button, large enough for a thumb, that dims when pressed. */
export function Tap({ role = 'button', style, disabled, onPress, ...rest }: TapProps): ReactNode {
  const id = useId();
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      onPress={(event) => isStraySecondTap(id, event) || onPress?.(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}
