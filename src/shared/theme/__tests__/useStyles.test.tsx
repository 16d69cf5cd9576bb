import {renderHook} from '@testing-library/react-native';
import {darkPalette, lightPalette} from '../palette';
import {ThemeProvider} from '../ThemeProvider';
import {useStyles} from '../useStyles';

const createStyles = ({colors}) => ({card: {backgroundColor: colors.surface}});

function renderStyles(preference) {
  const wrapper = ({children}) => (
    <ThemeProvider preference={preference}>{children}</ThemeProvider>
  );
  return renderHook(() => useStyles(createStyles), {wrapper}).result.current;
}

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s preference selects its palette', (preference, palette) => {
  expect(renderStyles(preference).card.backgroundColor).toBe(palette.surface);
});

test('instances under one theme share a stylesheet', () => {
  expect(renderStyles('dark')).toBe(renderStyles('dark'));
});
