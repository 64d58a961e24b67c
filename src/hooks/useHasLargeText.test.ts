import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useHasLargeText } from './useHasLargeText';

test.each([
  { width: 320, fontScale: 1, expected: false },
  { width: 390, fontScale: 1.3, expected: false },
  { width: 320, fontScale: 1.3, expected: true },
  { width: 430, fontScale: 2, expected: true },
])('text at scale $fontScale on a phone $width wide is large: $expected', ({ width, fontScale, expected }) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, fontScale, height: 844, scale: 2 });

  expect(renderHook(useHasLargeText).result.current).toBe(expected);
});
