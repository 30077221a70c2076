import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { captureImage } from '@/services/imageCapture';

jest.mock('react-native', () => ({ Platform: {}, PixelRatio: { get: () => 3 } }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));

const VIEW_REF = { current: null };
const SIZE = { width: 1080, height: 1350 };

test.each([
  ['android', 1080, 1350],
  ['ios', 360, 450],
] as const)(
  '1080 × 1350 px on a 3× %s screen is requested as %i × %i',
  async (platform, width, height) => {
    Platform.OS = platform;

    await captureImage(VIEW_REF, SIZE);

    expect(captureRef).toHaveBeenLastCalledWith(VIEW_REF, {
      format: 'png',
      result: 'base64',
      width,
      height,
    });
  },
);

test('returns the bytes of the PNG', async () => {
  expect(await captureImage(VIEW_REF, SIZE)).toEqual(Uint8Array.of(0x89, 0x50, 0x4e, 0x47));
});

test('rejects when the view cannot be captured', async () => {
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('No view found'));

  await expect(captureImage(VIEW_REF, SIZE)).rejects.toThrow('No view found');
});
