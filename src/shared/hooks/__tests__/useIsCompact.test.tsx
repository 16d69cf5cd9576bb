import {renderHook} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {useIsCompact} from '../useIsCompact';

test.each([
  [320, 1, false],
  [360, 1.3, false],
  [320, 1.3, true],
  [390, 2, true],
  [800, 2, false],
])(
  'at %d dp and a font scale of %d returns %s',
  (width, fontScale, expected) => {
    Dimensions.set({window: {width, height: 640, scale: 2, fontScale}});

    expect(renderHook(useIsCompact).result.current).toBe(expected);
  },
);
