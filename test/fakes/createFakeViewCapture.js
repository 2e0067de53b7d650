export const CAPTURED_IMAGE_URI = 'file:///tmp/capture.png';

export function createFakeViewCapture() {
  return { capturePng: jest.fn(async () => CAPTURED_IMAGE_URI) };
}
