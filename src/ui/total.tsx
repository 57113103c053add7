import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSpokenChange } from './spoken-change';
import { LARGE_TEXT_MAX_SCALE, Text, type KitTextProps } from './text';
import { useTheme } from './theme';
import { cardWidth, CHARACTER_WIDTH, type } from './tokens';

interface Props extends Pick<KitTextProps, 'tone' | 'testID' | 'aria-live'> {
  /** What VoiceOver says when it changes. By default the figure. */
  readonly spoken?: string;
  readonly children: string;
}

/** The figure that leads a card. A change is announced, and a long figure shrinks to stay on one line. */
export function Total({ children, spoken = children, ...rest }: Props): ReactNode {
  const scale = Math.min(useTheme().fontScale, LARGE_TEXT_MAX_SCALE);
  const fitting = cardWidth(useWindowDimensions().width) / (children.length * CHARACTER_WIDTH * scale);
  const { fontSize, lineHeight } = type.hero;
  useSpokenChange(spoken);
  return (
    <Text
      variant="hero"
      aria-live="polite"
      {...rest}
      style={fitting < fontSize && { fontSize: fitting, lineHeight: (lineHeight * fitting) / fontSize }}
    >
      {children}
    </Text>
  );
}
