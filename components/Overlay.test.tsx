import { fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Modal, Text } from 'react-native';

import { Overlay } from '@/components/Overlay';
import { OverlayProvider } from '@/context/OverlayContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { ToastProvider } from '@/context/ToastContext';
import { flushUpdates } from '@/test/clock';
import { DEFAULT_SETTINGS } from '@/types/settings';

const onClose = jest.fn();

function Providers({ children }: PropsWithChildren) {
  return (
    <ThemeProvider settings={DEFAULT_SETTINGS}>
      <ToastProvider>
        <OverlayProvider>{children}</OverlayProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}

function Overlays({ labels }: { labels: string[] }) {
  return labels.map((label) => (
    <Overlay key={label} label={label} onClose={onClose}>
      <Text>{label}</Text>
    </Overlay>
  ));
}

beforeEach(async () => {
  render(<Overlays labels={['first', 'second']} />, { wrapper: Providers });
  await flushUpdates();
});

test('only the first of two overlays is presented', () => {
  expect(screen.getByText(/first|second/)).toHaveTextContent('first');
});

test('a queued overlay is presented when the first unmounts', () => {
  screen.rerender(<Overlays labels={['second']} />);

  expect(screen.getByText('second')).toBeOnTheScreen();
});

test("Android's Back calls onClose", () => {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("VoiceOver's escape gesture calls onClose", () => {
  fireEvent(screen.getByText('first'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});
