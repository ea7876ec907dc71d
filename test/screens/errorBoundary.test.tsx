import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { Text } from '@/components/ui/Text';
import { ThemeProvider } from '@/components/ui/ThemeProvider';

it('renders its children again on Try again', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn((): React.ReactNode => {
    throw new Error('Render failed');
  });
  render(
    <ThemeProvider scheme="light">
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </ThemeProvider>,
  );
  Content.mockReturnValue(<Text>Dashboard</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});
