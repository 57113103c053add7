import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, View, type PanResponderGestureState } from 'react-native';
import { Icon } from './icon';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

const SLOP = 12;
const FAR_ENOUGH = 90;
const FLICK_SPEED = 0.6;

interface Props {
  readonly onSwiped: () => void;
  readonly onPress: () => void;
  /** Gets the press handler to use. A browser also clicks at the end of a swipe, and that click is dropped. */
  readonly children: (onPress: () => void) => ReactNode;
}

const useStyles = makeStyles((colors) => ({
  behind: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    backgroundColor: colors.dangerSoft,
  },
  clip: { overflow: 'hidden' },
  // A browser would otherwise take a sideways drag for itself.
  front: {
    backgroundColor: colors.card,
    userSelect: 'none',
    ...Platform.select({ web: { touchAction: 'pan-y' } }),
  },
}));

const isSideways = (_: unknown, { dx, dy }: PanResponderGestureState): boolean =>
  Math.abs(dx) > SLOP && Math.abs(dx) > 2 * Math.abs(dy);

/** A row of a card that is deleted by swiping it to either side. */
export function SwipeAway({ onSwiped, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);
  const [{ panHandlers }] = useState(() => {
    const settle = (): void => {
      Animated.timing(offset, { toValue: 0, duration: 140, useNativeDriver: false }).start(() =>
        setSwiping(false),
      );
    };
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: isSideways,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_, { dx }) => offset.setValue(dx),
      onPanResponderTerminate: settle,
      onPanResponderRelease(_, { dx, vx }) {
        const isFlick = Math.abs(dx) > FAR_ENOUGH / 2 && vx * Math.sign(dx) > FLICK_SPEED;
        if (Math.abs(dx) > FAR_ENOUGH || isFlick) onSwiped();
        settle();
      },
    });
  });
  return (
    <View style={isSwiping && styles.clip}>
      {isSwiping && (
        <View style={styles.behind}>
          <Icon shape={Trash} tone="danger" />
          <Icon shape={Trash} tone="danger" />
        </View>
      )}
      <Animated.View
        {...panHandlers}
        style={[styles.front, isSwiping && { transform: [{ translateX: offset }] }]}
      >
        {children(() => isSwiping || onPress())}
      </Animated.View>
    </View>
  );
}
