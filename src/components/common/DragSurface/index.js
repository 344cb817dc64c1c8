import {useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {clamp} from '../../../utils/clamp';

/**
 * Reports touches as fractions of its width, less `inset` at each side. A
 * vertical drag is left to the scroll view around it.
 */
const DragSurface = ({inset, onTouch, onDrag, onTap, style, ...viewProps}) => {
  const [width, setWidth] = useState(0);
  // A pan's translation omits its activation distance; its position does not.
  const getFraction = event =>
    clamp((event.x - inset) / (width - 2 * inset), 0, 1);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-3, 3])
    .failOffsetY([-12, 12])
    .onBegin(event => onTouch?.(getFraction(event)))
    .onUpdate(event => onDrag(getFraction(event)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(12)
    .onStart(event => onTap(getFraction(event)));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={[{paddingHorizontal: inset}, style]}
        {...viewProps}
      />
    </GestureDetector>
  );
};

export default DragSurface;
