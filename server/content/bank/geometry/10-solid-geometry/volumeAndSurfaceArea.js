import { formatPiMultiple, formatSignificant, math, tex } from '#authoring/format.js';
import { findRoots, integrate } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { measureDistance } from '../coordinates.js';
import { PYTHAGOREAN_TRIPLES } from '../trigonometry.js';
import {
  createMeasureOptions,
  formatEquality,
  formatUnrounded,
  isRoundedOption,
} from '../trigonometryAnswers.js';
import {
  createConeDiagram,
  createPyramidDiagram,
  createVesselDiagram,
  getPyramidVertices,
} from './solidDiagrams.js';

const { PI } = Math;

const integrateSphere = (r) => integrate((z) => PI * (r ** 2 - z ** 2), -r, r);

/** Integrates the circumference of a cone along its sloping side. */
function integrateConeSurface(r, h) {
  const slant = measureDistance([r, 0], [0, h]);
  return integrate((distance) => (2 * PI * r * distance) / slant, 0, slant);
}

export default {
  id: 'volume-and-surface-area',
  title: 'Volume and surface area',
  syllabusCodes: ['SL 3.1'],
  misconceptions: {
    thirdOmitted: {
      label: 'The division by 3 left out',
      explanation: tex`You did not divide by $3$. A pyramid or cone has volume $\frac{1}{3} \times \text{base area} \times h$, and a sphere has volume $\frac{4}{3}\pi r^3$.`,
    },
    halfForThird: {
      label: 'Half used in place of a third',
      explanation: tex`You used $\frac{1}{2}$, as for the area of a triangle. A pyramid narrows in two directions, so it fills only $\frac{1}{3}$ of its prism.`,
    },
    diameterAsRadius: {
      label: 'Diameter used as the radius',
      explanation: tex`You put the diameter into the formula as $r$. Halve it first: the radius runs only from the centre to the edge.`,
    },
    heightsSwapped: {
      label: 'Slant and vertical height confused',
      explanation: tex`You used the wrong height. Volume needs the vertical height, and a sloping surface needs the slant height; Pythagoras links the two.`,
    },
    baseOmitted: {
      label: 'Base left out of the surface area',
      explanation: tex`You found only the sloping surface. The total surface area of a solid includes its base.`,
    },
    formulasSwapped: {
      label: 'Area and volume formulas swapped',
      explanation: tex`You used a surface area formula for a volume, or the reverse. Check the dimensions: an area multiplies two lengths and a volume multiplies three.`,
    },
    wholeSphereUsed: {
      label: 'Whole sphere used for a hemisphere',
      explanation: tex`You used $4\pi r^2$, the surface of a whole sphere. The curved surface of a hemisphere is half of that, $2\pi r^2$.`,
    },
    hiddenFaceCounted: {
      label: 'Hidden face counted',
      explanation: tex`You added the circle where the two parts join. It is inside the solid, so it is not part of the surface.`,
    },
    radiusHeldConstant: {
      label: 'Cone treated as a cylinder',
      explanation: tex`You divided the extra volume by the area of the old water surface. The cone widens as the water rises, so write the radius in terms of the depth using similar triangles.`,
    },
    radiusSquared: {
      label: 'Radius squared, not cubed',
      explanation: tex`You used $\frac{4}{3}\pi r^2$. A volume multiplies three lengths, so cube the radius: $\frac{4}{3}\pi r^3$.`,
    },
  },
  templates: [
    {
      id: 'sphere-volume',
      level: 1,
      allowsCalculator: true,
      generate(random) {
        const r = random.drawInteger(2, 16);
        const unit = random.drawItem(['cm', 'mm']);
        return {
          stem: tex`A ball has diameter $${2 * r}$ ${unit}. Find its exact volume, in ${unit}³.`,
          ...createOptions(
            4 * r ** 3,
            {
              diameterAsRadius: 32 * r ** 3,
              formulasSwapped: 12 * r ** 2,
              thirdOmitted: 12 * r ** 3,
              radiusSquared: 4 * r ** 2,
            },
            (thirdCount) => math`${formatPiMultiple(thirdCount, 3)}`,
          ),
          solution: [
            tex`The radius is $${r}$ ${unit}.`,
            math`V = \frac{4}{3}\pi \times ${r}^3 = ${formatPiMultiple(4 * r ** 3, 3)}`,
          ],
        };
      },
      verify: ({ numbers: [diameter] }, option) =>
        option.formula.isEqualTo(integrateSphere(diameter / 2)),
    },
    {
      id: 'pyramid-volume',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const scale = random.drawInteger(1, 4);
        const [halfSide, h, slant] = random
          .drawItem([...PYTHAGOREAN_TRIPLES, [20, 21, 29]])
          .map((length) => scale * length);
        if (h < halfSide || h > 2.5 * halfSide) return null;
        const side = 2 * halfSide;
        const volume = (side ** 2 * h) / 3;
        return {
          stem: tex`A right pyramid has a square base of side $${side}$ cm and vertical height $${h}$ cm. Each triangular face has slant height $${slant}$ cm. Find the volume.`,
          figure: createPyramidDiagram([side, side, h], { AB: `${side} cm` }, ['MV', 'NV', 'MN']),
          ...createMeasureOptions('cm³', {
            answer: volume,
            thirdOmitted: 3 * volume,
            halfForThird: 1.5 * volume,
            heightsSwapped: (side ** 2 * slant) / 3,
          }),
          solution: [
            tex`Use the vertical height: $V = \frac{1}{3}Ah$.`,
            tex`$\frac{1}{3} \times ${side}^2 \times ${h}$ is $${formatSignificant(volume)}$ cm³, to 3 significant figures.`,
          ],
        };
      },
      verify: ({ numbers: [side, h] }, option) =>
        isRoundedOption(
          option,
          integrate((z) => ((side * z) / h) ** 2, 0, h),
        ),
    },
    {
      id: 'cone-surface-area',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const r = random.drawInteger(3, 9);
        const h = random.drawInteger(r + 1, 2 * r + 2);
        const slant = Math.hypot(r, h);
        const area = PI * r * (r + slant);
        return {
          stem: tex`A solid cone has base diameter $${2 * r}$ cm and vertical height $${h}$ cm. Find its total surface area.`,
          figure: createConeDiagram(r, h),
          ...createMeasureOptions('cm²', {
            answer: area,
            heightsSwapped: PI * r * (r + h),
            baseOmitted: PI * r * slant,
            diameterAsRadius: PI * 2 * r * (2 * r + Math.hypot(2 * r, h)),
            formulasSwapped: (PI * r ** 2 * h) / 3,
          }),
          solution: [
            math`l = \sqrt{${r}^2 + ${h}^2} ${formatEquality(slant)}`,
            tex`$\pi r l + \pi r^2 \approx ${formatUnrounded(PI * r * slant)} + ${formatUnrounded(PI * r ** 2)} ${formatEquality(area, formatSignificant)}$ cm²`,
          ],
        };
      },
      // The base is a cone of height 0.
      verify: ({ numbers: [diameter, h] }, option) =>
        isRoundedOption(
          option,
          integrateConeSurface(diameter / 2, h) + integrateConeSurface(diameter / 2, 0),
        ),
    },
    {
      id: 'pyramid-surface-area',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const side = 2 * random.drawInteger(2, 5);
        const h = side + random.drawInteger(-1, 2);
        const slant = Math.hypot(side / 2, h);
        const area = side ** 2 + 2 * side * slant;
        return {
          stem: tex`A solid right pyramid has a square base of side $${side}$ cm and vertical height $${h}$ cm. Find its total surface area.`,
          figure: createPyramidDiagram([side, side, h], { AB: `${side} cm` }),
          ...createMeasureOptions('cm²', {
            answer: area,
            heightsSwapped: side ** 2 + 2 * side * h,
            baseOmitted: 2 * side * slant,
            formulasSwapped: (side ** 2 * h) / 3,
          }),
          solution: [
            tex`Each face has slant height $\sqrt{${side / 2}^2 + ${h}^2} ${formatEquality(slant)}$.`,
            tex`$${side}^2 + 4 \times \frac{1}{2} \times ${side} \times ${formatUnrounded(slant)} ${formatEquality(area, formatSignificant)}$ cm²`,
          ],
        };
      },
      // Uses Heron's formula on the edges of one face.
      verify({ numbers: [side, h] }, option) {
        const { A, V } = getPyramidVertices(side, side, h);
        const edge = measureDistance(A, V);
        const s = edge + side / 2;
        return isRoundedOption(option, side ** 2 + 4 * Math.sqrt(s * (s - side) * (s - edge) ** 2));
      },
    },
    {
      id: 'composite-surface-area',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const r = random.drawInteger(3, 9);
        const h = random.drawInteger(r + 1, 2 * r + 2);
        const slant = Math.hypot(r, h);
        const area = PI * r * (2 * r + slant);
        return {
          stem: tex`A solid toy is a cone joined to a hemisphere, both of radius $${r}$ cm. Its total height is $${r + h}$ cm. Find its surface area.`,
          figure: createConeDiagram(r, h, { hasHemisphere: true }),
          ...createMeasureOptions('cm²', {
            answer: area,
            wholeSphereUsed: area + 2 * PI * r ** 2,
            hiddenFaceCounted: area + PI * r ** 2,
            heightsSwapped: PI * r * (2 * r + h),
            formulasSwapped: (PI * r ** 2 * (2 * r + h)) / 3,
          }),
          solution: [
            tex`The cone has height $${r + h} - ${r} = ${h}$, so $l = \sqrt{${r}^2 + ${h}^2} ${formatEquality(slant)}$.`,
            tex`Only the two curved surfaces are on the outside.`,
            tex`$\pi r l + 2\pi r^2 \approx ${formatUnrounded(PI * r * slant)} + ${formatUnrounded(2 * PI * r ** 2)} ${formatEquality(area, formatSignificant)}$ cm²`,
          ],
        };
      },
      verify({ numbers: [r, totalHeight] }, option) {
        const bowlArea = integrate((t) => 2 * PI * r * Math.cos(t) * r, 0, PI / 2);
        return isRoundedOption(option, bowlArea + integrateConeSurface(r, totalHeight - r));
      },
    },
    {
      id: 'water-level-rise',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [radius, ratio] = [random.drawInteger(10, 15), random.drawItem([1.5, 2])];
        const [height, r] = [radius * ratio, random.drawItem([2, 2.5, 3.5, 4])];
        const depth = random.drawInteger(9, 16);
        const getRise = (volume) => Math.cbrt(depth ** 3 + (3 * ratio ** 2 * volume) / PI) - depth;
        const volume = (4 * PI * r ** 3) / 3;
        const isSubmerged = r * (Math.hypot(1, ratio) + 1) < depth;
        if (!isSubmerged || depth + getRise(volume) > height - 2) return null;
        return {
          stem: tex`A cone of radius $${radius}$ cm and height $${height}$ cm stands point down and holds water to a depth of $${depth}$ cm. A ball of diameter $${2 * r}$ cm is dropped in and is completely covered. How far does the water level rise?`,
          figure: createVesselDiagram(radius, height, depth),
          ...createMeasureOptions('cm', {
            answer: getRise(volume),
            radiusHeldConstant: volume / (PI * (depth / ratio) ** 2),
            diameterAsRadius: getRise(8 * volume),
            formulasSwapped: getRise(4 * PI * r ** 2),
          }),
          solution: [
            tex`At depth $d$ the surface has radius $\frac{d}{${ratio}}$, so the volume below it is $\frac{\pi d^3}{${3 * ratio ** 2}}$.`,
            math`\frac{\pi d^3}{${3 * ratio ** 2}} = \frac{\pi \times ${depth}^3}{${3 * ratio ** 2}} + \frac{4}{3}\pi \times ${r}^3`,
            tex`$d \approx ${formatUnrounded(depth + getRise(volume))}$, a rise of $${formatSignificant(getRise(volume))}$ cm.`,
          ],
        };
      },
      verify({ numbers: [radius, height, depth, diameter] }, option) {
        const getExcess = (rise) =>
          integrate((z) => PI * ((radius * z) / height) ** 2, depth, depth + rise) -
          integrateSphere(diameter / 2);
        return isRoundedOption(option, findRoots(getExcess, 0, height - depth, 4)[0]);
      },
    },
  ],
};
