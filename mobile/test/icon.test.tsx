import Ionicons from '@expo/vector-icons/Ionicons';
import { render, screen } from '@testing-library/react-native';
import { Icon } from '../src/components/Icon';

test.each([
  ['home', 'home'],
  [undefined, 'help'],
])('the name %s draws the glyph %s', (name, glyphName) => {
  render(<Icon name={name} color="black" />);

  expect(screen.toJSON().children).toEqual([String.fromCodePoint(Ionicons.glyphMap[glyphName])]);
});
