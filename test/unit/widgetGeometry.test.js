import { isTickReached } from '@/Components/Question/Widgets/circleGeometry';
import { createPlot, listSteps } from '@/Components/Question/Widgets/secantGeometry';
import solidPage from '@/webview/generated/solidPage.json';
import { createModel } from '@/webview/solid/createModel';

const MAX_SOLID_PAGE_BYTES = 560_000;

describe('isTickReached', () => {
  it.each([
    [14, 15, true],
    [16, 15, true],
    [15, 14, false],
    [15, 16, false],
    [358, 2, true],
    [0, 359, false],
  ])('from %i to %i degrees is %s', (fromDegrees, toDegrees, expected) => {
    expect(isTickReached(fromDegrees, toDegrees)).toBe(expected);
  });
});

describe('the secant', () => {
  it.each([0.1, 1, 2])('has ascending steps and none of 0 for a maxStep of %d', (maxStep) => {
    const steps = listSteps(maxStep);
    expect(steps).toEqual([...new Set(steps)].sort((first, second) => first - second));
    expect(steps).not.toContain(0);
  });

  it.each([
    ['a constant', [{ type: 'power', exponent: 0 }]],
    ['a curve that is undefined in the margin', [{ type: 'power', exponent: 0.5 }]],
  ])('plots %s with finite coordinates', (_, curve) => {
    const { curvePath } = createPlot({ curve, x: 1, maxStep: 1 }, 300, 200);
    expect(curvePath).toMatch(/^M[\d. L-]+$/);
  });
});

describe('the solid', () => {
  it('measures both radii of the washer at sliceAt from a shifted axis', () => {
    const { slice } = createModel({
      axis: 'x',
      axisOffset: -3,
      range: [0, 6],
      outerCurve: [{ type: 'power', coefficient: 6 }],
      innerCurve: [{ type: 'power', exponent: 2 }],
      sliceAt: 2,
    });
    expect(slice.outer / slice.inner).toBeCloseTo(15 / 7);
  });

  it('has a page within its size budget', () => {
    expect(new TextEncoder().encode(solidPage.html).length).toBeLessThan(MAX_SOLID_PAGE_BYTES);
  });
});
