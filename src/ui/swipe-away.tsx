import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { Icon } from './icon';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

const SLOP = 12;
const FAR_ENOUGH = 72;
const CLICK_AFTER_SWIPE_MS = 100;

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
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    backgroundColor: colors.dangerSoft,
  },
  fromTheEnd: { justifyContent: 'flex-end' },
  clip: { overflow: 'hidden' },
  // A browser would otherwise take a sideways drag for itself.
  front: {
    backgroundColor: colors.card,
    userSelect: 'none',
    ...Platform.select({ web: { touchAction: 'pan-y' } }),
  },
}));

/** A row of a card that is deleted by swiping it to either side. */
export function SwipeAway({ onSwiped, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  const start = useRef({ x: 0, y: 0 });
  const [wasJustSwiped, setJustSwiped] = useState(false);
  const [offset, setOffset] = useState(0);
  const distanceOf = ({ nativeEvent }: GestureResponderEvent): number => nativeEvent.pageX - start.current.x;

  function isSideways(event: GestureResponderEvent): boolean {
    const across = Math.abs(distanceOf(event));
    return across > SLOP && across > 2 * Math.abs(event.nativeEvent.pageY - start.current.y);
  }

  function release(): void {
    setJustSwiped(true);
    setTimeout(() => setJustSwiped(false), CLICK_AFTER_SWIPE_MS);
    setOffset(0);
    if (Math.abs(offset) > FAR_ENOUGH) onSwiped();
  }

  return (
    <View style={offset !== 0 && styles.clip}>
      {offset !== 0 && (
        <View style={[styles.behind, offset < 0 && styles.fromTheEnd]}>
          <Icon shape={Trash} tone={Math.abs(offset) > FAR_ENOUGH ? 'danger' : 'quiet'} />
        </View>
      )}
      <View
        style={[styles.front, offset !== 0 && { transform: [{ translateX: offset }] }]}
        onStartShouldSetResponderCapture={({ nativeEvent }) => {
          start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
          return false;
        }}
        onMoveShouldSetResponderCapture={isSideways}
        // On Android, true keeps the list from scrolling meanwhile.
        onResponderGrant={() => true}
        onResponderTerminationRequest={() => false}
        onResponderMove={(event) => setOffset(distanceOf(event))}
        onResponderRelease={release}
        onResponderTerminate={() => setOffset(0)}
      >
        {children(() => offset !== 0 || wasJustSwiped || onPress())}
      </View>
    </View>
  );
}
