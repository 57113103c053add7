import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from './text';
import { useColors } from './theme';

/** Import each one by itself, from "lucide-react-native/icons/plus", so that the rest stay out of the bundle. */
export type IconShape = LucideIcon;

interface Props {
  readonly shape: IconShape;
  readonly tone?: Tone;
  readonly size?: number;
  readonly filled?: boolean;
}

// A browser would let long text beside it squeeze it.
const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

export const Icon = memo(function Icon({ shape: Shape, tone = 'text', size = 20, filled }: Props): ReactNode {
  const color = useColors()[tone];
  return <Shape aria-hidden size={size} color={color} fill={filled ? color : 'none'} style={styles.icon} />;
});
