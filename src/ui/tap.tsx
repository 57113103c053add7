import { useId, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { isStraySecondTap } from './second-tap';
import { TOUCH } from './tokens';

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  readonly onPress?: () => void;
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
  // In a browser, Space presses buttons alone unless it is handled here.
  const pressOnSpace: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      onPress={(event) => isStraySecondTap(id, event) || onPress?.()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}
