import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '../src/components/CrashBoundary';
import '../src/i18n/i18n';

jest.useFakeTimers();

test('Retry renders again what failed to render', () => {
  jest.spyOn(console, 'error').mockReturnValue(undefined);
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );

  Content.mockImplementation(() => <Text>Rendered</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Rendered')).toBeOnTheScreen();
});
