import { createFraction, formatSum, formatTerm, math, tex } from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

const formatRateEquation = (variable, latex) => tex`\dfrac{d${variable}}{dt} = ${latex}`;

export default {
  id: 'bc-modelling-with-differential-equations',
  title: 'Writing a differential equation',
  syllabusCodes: ['BC 7.1'],
  misconceptions: {
    amountInsteadOfRate: {
      label: 'Amount written instead of its rate',
      explanation: tex`You wrote an equation for the quantity itself. The statement describes how fast it changes, so the left side is a derivative.`,
    },
    timeInsteadOfAmount: {
      label: 'Time used in place of the amount',
      explanation: tex`You made the rate depend on $t$. The statement says that it depends on the current amount, so that variable belongs on the right side.`,
    },
    proportionInverted: {
      label: 'Direct and inverse proportion swapped',
      explanation: tex`You used the wrong kind of proportion. "Proportional to" multiplies $k$ by the quantity, and "inversely proportional to" divides $k$ by it.`,
    },
    directionWrong: {
      label: 'Sign does not match the change',
      explanation: tex`Your rate has the wrong sign. A decreasing quantity has a negative derivative and an increasing one a positive derivative, so test your equation with the given values.`,
    },
    rateUsedAsConstant: {
      label: 'Given rate used as the constant',
      explanation: tex`You used the rate at one instant as the constant of proportionality. Substitute that rate and the matching amount, then solve for $k$.`,
    },
    amountAlone: {
      label: 'Proportional to the amount alone',
      explanation: tex`You made the rate a multiple of the amount itself. The statement names a different expression, so write that out in full before finding $k$.`,
    },
    productTakenAsSum: {
      label: 'Joint proportion taken as a sum',
      explanation: tex`You added the two quantities, which gives a constant. "Jointly proportional" means proportional to their product.`,
    },
    volumeAssumedConstant: {
      label: 'Volume assumed constant',
      explanation: tex`You divided by the starting volume. The two flows differ, so the volume at time $t$ is the starting volume plus $t$ times the net inflow.`,
    },
    concentrationOmitted: {
      label: 'Amount used as the concentration',
      explanation: tex`You multiplied the outflow by all the salt in the tank. Each litre carries only its share, so divide the amount by the volume.`,
    },
    flowsTakenAsSalt: {
      label: 'Inflow of liquid taken as inflow of salt',
      explanation: tex`You used litres per minute as the rate at which salt enters. Multiply the flow by its concentration to get grams per minute.`,
    },
  },
  templates: [
    {
      id: 'proportional-statement',
      level: 1,
      generate(random) {
        const variable = random.drawItem(['y', 'P', 'W']);
        const [words, formatFactor] = random.drawItem([
          ['square', (base) => `${base}^{2}`],
          ['cube', (base) => `${base}^{3}`],
          ['square root', (base) => tex`\sqrt{${base}}`],
        ]);
        const isInverse = random.drawItem([true, false]);
        const formatProportion = (base, isDivided = isInverse) =>
          isDivided ? tex`\dfrac{k}{${formatFactor(base)}}` : `k${formatFactor(base)}`;
        const equation = formatRateEquation(variable, formatProportion(variable));
        return {
          stem: tex`The rate of change of $${variable}$ with respect to $t$ is ${isInverse ? 'inversely ' : ''}proportional to the ${words} of $${variable}$. Which equation says this?`,
          ...createOptions(equation, {
            amountInsteadOfRate: `${variable} = ${formatProportion(variable)}`,
            timeInsteadOfAmount: formatRateEquation(variable, formatProportion('t')),
            proportionInverted: formatRateEquation(
              variable,
              formatProportion(variable, !isInverse),
            ),
          }),
          solution: [
            tex`The rate of change is $\frac{d${variable}}{dt}$, and the ${words} of $${variable}$ is $${formatFactor(variable)}$.`,
            tex`With a constant of proportionality $k$, $${equation}$.`,
          ],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'constant-of-proportionality',
      level: 2,
      generate(random) {
        const [root, speed] = [random.drawInteger(2, 9), random.drawInteger(2, 12)];
        const k = createFraction(-speed, root);
        return {
          stem: tex`A tank drains so that the rate of change of its depth $h$ is $k$ times the square root of $h$. When the depth is $${root ** 2}$ cm, it is falling at $${speed}$ cm per hour. Find $k$.`,
          ...createOptions(k, {
            directionWrong: k.neg(),
            rateUsedAsConstant: -speed,
            amountAlone: k.div(root),
            proportionInverted: -speed * root,
          }),
          solution: [
            tex`$\frac{dh}{dt} = k\sqrt{h}$, and the rate is negative because the depth is falling.`,
            tex`$-${speed} = k\sqrt{${root ** 2}}$, so $k = ${k}$.`,
          ],
        };
      },
      verify: ({ numbers: [depth, speed] }, option) =>
        isClose(option.formula.value * Math.sqrt(depth), -speed),
    },
    {
      id: 'cooling',
      level: 3,
      generate(random) {
        const [room, gap] = [5 * random.drawInteger(3, 5), 10 * random.drawInteger(3, 7)];
        const speed = random.drawInteger(2, 6);
        const [k, difference] = [createFraction(-speed, gap), `(T - ${room})`];
        return {
          stem: tex`Tea cools at a rate proportional to the difference between its temperature $T$ and the room's $${room}$ °C. At $${room + gap}$ °C it is cooling at $${speed}$ °C per minute. Which is $\frac{dT}{dt}$?`,
          ...createOptions(formatTerm(k, difference), {
            rateUsedAsConstant: formatTerm(-speed, difference),
            amountAlone: formatTerm(createFraction(-speed, room + gap), 'T'),
            proportionInverted: tex`-\dfrac{${speed * gap}}{T - ${room}}`,
          }),
          solution: [
            math`\frac{dT}{dt} = k${difference}`,
            tex`$-${speed} = k \times ${gap}$, so $k = ${k}$.`,
          ],
        };
      },
      verify({ numbers: [room, temperature, speed] }, option) {
        const getRate = option.formula.toFunction('T');
        const halfway = (room + temperature) / 2;
        return isClose(getRate(temperature), -speed) && isClose(getRate(halfway), -speed / 2);
      },
    },
    {
      id: 'joint-proportion',
      level: 4,
      generate(random) {
        const total = 100 * random.drawInteger(4, 10);
        const [first, later] = [100, 50 * random.drawInteger(3, 7)];
        const rate = (random.drawInteger(2, 6) * (total - first)) / 50;
        const k = createFraction(rate, first * (total - first));
        const laterRate = k.mul(later * (total - later));
        return {
          stem: tex`In a school of $${total}$ students, news spreads at a rate jointly proportional to the number who have heard it and the number who have not. When $${first}$ have heard, it spreads at $${rate}$ students per hour. Find the rate when $${later}$ have heard.`,
          ...createOptions(laterRate, {
            amountAlone: createFraction(rate * later, first),
            productTakenAsSum: rate,
            rateUsedAsConstant: rate * later * (total - later),
          }),
          solution: [
            math`\frac{dN}{dt} = kN(${total} - N)`,
            tex`$${rate} = k \times ${first} \times ${total - first}$, so $k = ${k}$.`,
            tex`When $N = ${later}$, the rate is $k \times ${later} \times ${total - later} = ${laterRate}$.`,
          ],
        };
      },
      verify: ({ numbers: [total, first, rate, later] }, option) =>
        isClose(option.formula.value / later / (total - later), rate / first / (total - first)),
    },
    {
      id: 'mixing-tank',
      level: 5,
      generate(random) {
        const [volume, concentration] = [100 * random.drawInteger(1, 2), random.drawInteger(2, 4)];
        const [inflow, outflow] = random.drawSample([2, 3, 4, 5, 6, 8], 2);
        const time = random.drawItem([5, 10]);
        const salt =
          (concentration + random.drawInteger(1, 3)) * (volume + time * (inflow - outflow));
        const saltIn = concentration * inflow;
        const saltOut = (outflow * salt) / (volume + time * (inflow - outflow));
        const currentVolume = formatSum(volume, [inflow - outflow, 't']);
        return {
          stem: tex`A tank starts with $${volume}$ litres of brine. Brine with $${concentration}$ grams of salt per litre enters at $${inflow}$ litres per minute, and the stirred mixture leaves at $${outflow}$ litres per minute. After $${time}$ minutes it holds $S = ${salt}$ grams of salt. Find $\frac{dS}{dt}$ at that time.`,
          ...createOptions(saltIn - saltOut, {
            volumeAssumedConstant: saltIn - (outflow * salt) / volume,
            concentrationOmitted: saltIn - outflow * salt,
            flowsTakenAsSalt: inflow - saltOut,
          }),
          solution: [
            tex`Salt enters at $${concentration} \times ${inflow} = ${saltIn}$ grams per minute, and the volume is $${currentVolume}$ litres.`,
            math`${formatRateEquation('S', tex`${saltIn} - \dfrac{${outflow}S}{${currentVolume}}`)}`,
            tex`At $t = ${time}$ this is $${saltIn} - ${saltOut} = ${saltIn - saltOut}$ grams per minute.`,
          ],
        };
      },
      // Balances the salt over a short interval.
      verify({ numbers: [volume, concentration, inflow, outflow, time, salt] }, option) {
        const interval = 1e-3;
        const removedShare = (outflow * interval) / (volume + inflow * time - outflow * time);
        const nextAmount = salt * (1 - removedShare) + concentration * inflow * interval;
        return option.formula.isEqualTo((nextAmount - salt) / interval);
      },
    },
  ],
};
