import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { openSearch, pressButton } from '../support/userActions';

it('lets the last row of the city sheet scroll above the keyboard', async () => {
  useKeyboardState.mockImplementation(selector => selector({ isVisible: true, height: 336 }));
  await openSearch();
  await pressButton('By name');

  await pressButton('Where to look: Near me');

  expect(screen.getByTestId('keyboard-spacer')).toHaveStyle({ height: 336 });
});
