import { render, screen } from '@testing-library/react-native';

import { FittedText } from '@/components/FittedText';
import { ThemeProvider } from '@/context/ThemeContext';
import { flushUpdates } from '@/test/clock';
import { setWindow } from '@/test/device';
import { DEFAULT_SETTINGS } from '@/types/settings';

const LONG_WORD = 'தொடங்கிவைக்கப்பட்டது';

test.each([
  ['short words keep the full size', 360, 'எந்த ஆண்டு?', 34],
  ['a long word reduces the size', 360, `எப்போது ${LONG_WORD}`, 25],
  ['a long word keeps the full size on a tablet', 768, LONG_WORD, 34],
  ['a word that cannot fit gets the minimum size', 360, LONG_WORD.repeat(3), 22],
])('in a heading at 200 %%, %s', async (_name, width, text, expectedFontSize) => {
  setWindow({ width });

  render(
    <ThemeProvider settings={{ ...DEFAULT_SETTINGS, fontScale: 200 }}>
      <FittedText variant="heading" weight="bold">
        {text}
      </FittedText>
    </ThemeProvider>,
  );
  await flushUpdates();

  expect(screen.getByText(text)).toHaveStyle({ fontSize: expectedFontSize });
});
