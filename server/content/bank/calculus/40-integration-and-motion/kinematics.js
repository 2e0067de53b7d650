import { integrateMagnitude } from '#authoring/enclosedRegions.js';
import { formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import { differentiate, findRoots, integrate } from '#authoring/numerics.js';
import { createPolynomialTerms, createTermsFunction } from '#authoring/powerTerms.js';

const formatInTime = (...coefficients) => formatPolynomial(coefficients, 't');

export default {
  id: 'kinematics',
  title: 'Kinematics',
  syllabusCodes: ['SL 5.9'],
  misconceptions: {
    displacementAsVelocity: {
      label: 'Displacement given as velocity',
      explanation: tex`You substituted into $s$, which says where the particle is. Velocity is how fast that changes: $v = \frac{\mathrm{d}s}{\mathrm{d}t}$.`,
    },
    accelerationFound: {
      label: 'Acceleration found instead',
      explanation: tex`You found the acceleration. Differentiating goes from $s$ to $v$ to $a$, and integrating goes back, so check the direction and the number of steps.`,
    },
    constantVelocityAssumed: {
      label: 'Velocity treated as constant',
      explanation: tex`You used distance $=$ speed $\times$ time. That holds only at constant velocity; when it varies, differentiate or integrate.`,
    },
    initialValueOmitted: {
      label: 'Starting value left out',
      explanation: tex`You integrated and took the constant to be zero. The integral gives only the change, so add the value at $t = 0$.`,
    },
    velocityAsSpeed: {
      label: 'Velocity given as speed',
      explanation: tex`You gave a negative speed. Speed is the size of the velocity, $|v|$, whichever way the particle moves.`,
    },
    zeroAccelerationAsRest: {
      label: 'Zero acceleration taken as rest',
      explanation: tex`You assumed that the particle stops when $a = 0$. Then its velocity is momentarily not changing; it is at rest only when $v = 0$.`,
    },
    timeGiven: {
      label: 'Time given as the answer',
      explanation: tex`You found when it happens and stopped. Substitute that time into the velocity.`,
    },
    displacementAsDistance: {
      label: 'Displacement given as distance',
      explanation: tex`You integrated $v$ straight through, so forward and backward motion cancelled. For distance, split where $v$ changes sign and add the sizes.`,
    },
    oneStageOnly: {
      label: 'Only the first stage counted',
      explanation: tex`You stopped counting when the particle first came to rest. It then moves back the other way, and that distance counts too.`,
    },
  },
  templates: [
    {
      id: 'velocity-from-displacement',
      level: 1,
      generate(random) {
        const [a, b, time] = [
          random.drawInteger(1, 4),
          random.drawSigned(1, 9),
          random.drawInteger(2, 5),
        ];
        return {
          stem: tex`A particle's displacement in metres after $t$ seconds is $$s = ${formatInTime(a, b, 0)}$$ Find its velocity in m/s at $t = ${time}$.`,
          answer: math`${2 * a * time + b}`,
          distractors: {
            displacementAsVelocity: math`${a * time ** 2 + b * time}`,
            accelerationFound: math`${2 * a}`,
            constantVelocityAssumed: math`${a * time + b}`,
          },
          solution: [
            math`v = \frac{\mathrm{d}s}{\mathrm{d}t} = ${formatInTime(2 * a, b)}`,
            tex`At $t = ${time}$, $v = ${2 * a * time + b}$ m/s.`,
          ],
        };
      },
      verify: ({ formulas: [, displacement, time] }, option) =>
        option.formula.isEqualTo(differentiate(displacement.toFunction('t'))(time.value)),
    },
    {
      id: 'displacement-from-velocity',
      level: 2,
      generate(random) {
        const [a, b, start, time] = [
          random.drawInteger(1, 4),
          random.drawSigned(1, 6),
          random.drawSigned(2, 9),
          random.drawInteger(2, 4),
        ];
        const change = a * time ** 2 + b * time;
        return {
          stem: tex`A particle starts at $s = ${start}$ and has velocity $$v = ${formatInTime(2 * a, b)}$$ Find $s$ when $t = ${time}$.`,
          answer: math`${start + change}`,
          distractors: {
            initialValueOmitted: math`${change}`,
            accelerationFound: math`${2 * a}`,
            constantVelocityAssumed: math`${start + (2 * a * time + b) * time}`,
          },
          solution: [
            tex`Integrate, with $s = ${start}$ at $t = 0$: $s = ${formatInTime(a, b, start)}$.`,
            math`s = ${formatSum(a * time ** 2, b * time, start)} = ${start + change}`,
          ],
        };
      },
      verify: ({ formulas: [start, velocity, , time] }, option) =>
        option.formula.isEqualTo(start.value + integrate(velocity.toFunction('t'), 0, time.value)),
    },
    {
      id: 'speed-at-zero-acceleration',
      level: 3,
      generate(random) {
        const [a, time, speed] = [
          random.drawInteger(1, 3),
          random.drawInteger(2, 5),
          random.drawInteger(1, 12),
        ];
        return {
          stem: tex`A particle's velocity in m/s after $t$ seconds is $$v = ${formatInTime(a, -2 * a * time, a * time ** 2 - speed)}$$ Find its speed when its acceleration is zero.`,
          answer: math`${speed}`,
          distractors: {
            velocityAsSpeed: math`${-speed}`,
            zeroAccelerationAsRest: '$0$',
            timeGiven: math`${time}`,
          },
          solution: [
            tex`$a = ${formatInTime(2 * a, -2 * a * time)}$, which is zero at $t = ${time}$.`,
            tex`Then $v = ${-speed}$, so the speed is $${speed}$ m/s.`,
          ],
        };
      },
      verify({ formula }, option) {
        const velocity = formula.toFunction('t');
        return option.formula.isEqualTo(
          Math.abs(velocity(findRoots(differentiate(velocity), 0, 10, 7)[0])),
        );
      },
    },
    {
      id: 'distance-with-reversal',
      level: 4,
      generate(random) {
        const [a, turnTime] = [random.drawInteger(1, 3), random.drawInteger(2, 4)];
        const endTime = turnTime + random.drawInteger(1, 2);
        const coefficients = [-a, 0, 3 * a * turnTime ** 2, 0];
        const [farthest, end] = [turnTime, endTime].map(
          createTermsFunction(createPolynomialTerms(coefficients)),
        );
        return {
          stem: tex`A particle's velocity in m/s is $$v = ${3 * a * turnTime ** 2} - ${3 * a}t^{2}$$ Find the distance in metres that it travels for $0 \le t \le ${endTime}$.`,
          answer: math`${2 * farthest - end}`,
          distractors: {
            displacementAsDistance: math`${end}`,
            oneStageOnly: math`${farthest}`,
            constantVelocityAssumed: math`${3 * a * (endTime ** 2 - turnTime ** 2) * endTime}`,
          },
          solution: [
            tex`$v$ changes sign at $t = ${turnTime}$. Measured from the start, $s = ${formatInTime(...coefficients)}$.`,
            tex`$s$ goes from $0$ to $${farthest}$, then back to $${end}$.`,
            math`${farthest} + ${farthest - end} = ${2 * farthest - end}`,
          ],
        };
      },
      verify: ({ formulas: [velocity, interval] }, option) =>
        option.formula.isEqualTo(integrateMagnitude(velocity.toFunction('t'), ...interval.numbers)),
    },
    {
      id: 'distance-from-acceleration',
      level: 5,
      generate(random) {
        const [a, firstRest] = [random.drawInteger(1, 2), random.drawInteger(1, 3)];
        const secondRest = firstRest + random.drawInteger(2, 4);
        const [sum, product] = [firstRest + secondRest, firstRest * secondRest];
        const coefficients = [2 * a, -3 * a * sum, 6 * a * product, 0];
        const getDisplacement = createTermsFunction(createPolynomialTerms(coefficients));
        const [farthest, end] = [firstRest, secondRest].map(getDisplacement);
        return {
          stem: tex`A particle starts with velocity $${6 * a * product}$ m/s. Its acceleration after $t$ seconds is $$a = ${formatInTime(12 * a, -6 * a * sum)}$$ How many metres has it travelled when it comes to rest for the second time?`,
          answer: math`${2 * farthest - end}`,
          distractors: {
            displacementAsDistance: math`${end}`,
            oneStageOnly: math`${farthest}`,
            constantVelocityAssumed: math`${6 * a * product * secondRest}`,
          },
          solution: [
            tex`$v = ${formatInTime(6 * a, -6 * a * sum, 6 * a * product)}$, which is zero at $t = ${firstRest}$ and $t = ${secondRest}$.`,
            tex`$s = ${formatInTime(...coefficients)}$ goes from $0$ to $${farthest}$, then back to $${end}$.`,
            math`${farthest} + ${farthest - end} = ${2 * farthest - end}`,
          ],
        };
      },
      verify({ formula, formulas: [start] }, option) {
        const acceleration = formula.toFunction('t');
        // The midpoint rule is exact for the linear acceleration.
        const velocity = (t) => start.value + t * acceleration(t / 2);
        return option.formula.isEqualTo(
          integrateMagnitude(velocity, 0, findRoots(velocity, 0, 10, 23)[1]),
        );
      },
    },
  ],
};
