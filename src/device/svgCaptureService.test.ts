import { PixelRatio, Platform } from 'react-native';
import Svg from 'react-native-svg';

import { createSvgCaptureService } from './svgCaptureService';

const SIZE_PX = 1080;
const service = createSvgCaptureService();

function createSvg(toDataURL: Svg['toDataURL']) {
  const svg = new Svg({});
  return { svg, toDataURL: jest.spyOn(svg, 'toDataURL').mockImplementation(toDataURL) };
}

function setPixelRatio(pixelRatio: number) {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
}

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
  setPixelRatio(3);
});

afterEach(() => {
  jest.useRealTimers();
});

test('lays the SVG out at the pixel size divided by the pixel ratio', () => {
  expect(service.getLayoutSize(SIZE_PX)).toBe(360);
});

const CAPTURE_SIZES =
  Platform.OS === 'ios'
    ? [
        { pixelRatio: 2, size: 540 },
        { pixelRatio: 3, size: 360 },
      ]
    : [
        { pixelRatio: 2.625, size: 1080 },
        { pixelRatio: 3, size: 1080 },
      ];

test.each(CAPTURE_SIZES)(
  'requests size $size for 1080 px at pixel ratio $pixelRatio',
  async ({ pixelRatio, size }) => {
    setPixelRatio(pixelRatio);
    const { svg, toDataURL } = createSvg((callback) => callback('UE5H'));
    await service.capturePng(svg, SIZE_PX);
    expect(toDataURL).toHaveBeenCalledWith(expect.any(Function), { width: size, height: size });
  },
);

test('resolves to the base64 data', async () => {
  const { svg } = createSvg((callback) => callback('UE5H'));
  await expect(service.capturePng(svg, SIZE_PX)).resolves.toBe('UE5H');
});

test('waits for the next frame before it captures', async () => {
  const { svg, toDataURL } = createSvg((callback) => callback('UE5H'));
  const capture = service.capturePng(svg, SIZE_PX);
  await Promise.resolve();
  expect(toDataURL).not.toHaveBeenCalled();
  await capture;
});

test('rejects when the native view returns no data', async () => {
  const { svg } = createSvg((callback) => callback(''));
  await expect(service.capturePng(svg, SIZE_PX)).rejects.toThrow('no image data');
});

test('rejects when the native view never calls back', async () => {
  const { svg } = createSvg(() => {});
  const rejection = expect(service.capturePng(svg, SIZE_PX)).rejects.toThrow('did not call back');
  await jest.runAllTimersAsync();
  await rejection;
});
