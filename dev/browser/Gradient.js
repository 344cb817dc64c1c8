import {View} from 'react-native';

const Gradient = ({colors, locations, start, end, style}) => {
  const horizontal = ['left', '', 'right'][Math.sign(end.x - start.x) + 1];
  const vertical = ['top', '', 'bottom'][Math.sign(end.y - start.y) + 1];
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const backgroundImage = `linear-gradient(to ${vertical} ${horizontal}, ${stops.join(
    ', ',
  )})`;
  return <View style={[style, {backgroundImage}]} />;
};

export default Gradient;
