import {render} from '@testing-library/react-native';
import {Appearance} from 'react-native';
import {ThemeProvider} from '../ThemeProvider';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])(
  'the %s preference sets Android’s colour scheme to %s',
  (preference, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    render(<ThemeProvider preference={preference} />);
    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  },
);
