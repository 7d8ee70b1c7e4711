import { fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector, State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { LIST_SIZE } from './display';
import { actAndSettle } from './time';

/** Jest does no layout, and a swipeable row of zero width cannot open. Returns the row's pan gesture. */
export async function layOutSwipeableRow(title: string): Promise<PanGesture> {
  const row = screen.UNSAFE_getAllByType(Swipeable).find((other) => within(other).queryByText(title));
  if (!row) throw new Error(`No swipeable row has title=${title}`);
  const [detector] = row.findAllByType(GestureDetector);
  const [container] = detector.findAll(({ props }) => props.onLayout);
  await actAndSettle(() => fireEvent(container, 'layout', { nativeEvent: { layout: LIST_SIZE } }));
  return detector.props.gesture;
}

export async function swipeRowLeft(title: string): Promise<void> {
  const gesture = await layOutSwipeableRow(title);
  const translationX = -LIST_SIZE.width;
  await actAndSettle(() =>
    fireGestureHandler<PanGesture>(gesture, [
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX },
    ]),
  );
}
