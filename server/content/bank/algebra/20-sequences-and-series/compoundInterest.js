import { formatFixed, formatSignificant, math, tex } from '#authoring/format.js';
import { findRoots } from '#authoring/numerics.js';

import { listGeometricTerms } from './sequenceTerms.js';

const FREQUENCIES = { 'half-yearly': 2, quarterly: 4, monthly: 12 };

const drawFrequency = (random) => random.drawItem(Object.entries(FREQUENCIES));
const readFrequency = (text) => FREQUENCIES[text.match(/compounded ([\w-]+)/)[1]];
const formatMoney = (amount) => math`\$${Math.round(amount)}`;

/** Applies a change of `percentage` to `amount` once for each of `periodCount` periods. */
const simulateBalance = (amount, percentage, periodCount) =>
  listGeometricTerms(amount, (100 + percentage) / 100, periodCount + 1).at(-1);

export default {
  id: 'compound-interest',
  title: 'Compound interest and depreciation',
  syllabusCodes: ['SL 1.4'],
  misconceptions: {
    simpleInterestUsed: {
      label: 'Same amount every year',
      explanation: tex`You took each year's percentage of the original amount. The percentage applies to the current value, so multiply by the same factor again and again.`,
    },
    rateNotDivided: {
      label: 'Annual rate used for each period',
      explanation: tex`You treated the annual rate and the rate for one period as the same. With $k$ periods in a year, each period earns the annual rate divided by $k$.`,
    },
    yearsAsPeriods: {
      label: 'Years used as the number of periods',
      explanation: tex`You used the number of years as the exponent. Interest is added $k$ times a year, so $n$ years contain $kn$ periods.`,
    },
    frequencyIgnored: {
      label: 'Compounded yearly instead',
      explanation: tex`You compounded once a year. With $k$ periods in a year, divide the rate by $k$ and multiply the number of years by $k$.`,
    },
    depreciationAsGrowth: {
      label: 'Depreciation treated as growth',
      explanation: tex`You increased the value each year. Depreciation lowers it, so the yearly factor is $1 - \frac{r}{100}$.`,
    },
    lossGiven: {
      label: 'Loss given instead of the value',
      explanation: tex`You found how much value was lost. The amount times the compounded factor is already what remains, so there is nothing to subtract.`,
    },
    inflationIgnored: {
      label: 'Inflation ignored',
      explanation: tex`You found the balance in future money. Prices have risen too, so divide by the growth in prices to find its real value.`,
    },
    inflationAdded: {
      label: 'Inflation counted as a gain',
      explanation: tex`You multiplied the balance by the growth in prices. Higher prices mean that money buys less, so divide by that growth.`,
    },
    inflationAppliedOnce: {
      label: 'Inflation applied for one year only',
      explanation: tex`You adjusted for a single year of inflation. Prices rise every year, so compound the inflation over the whole time.`,
    },
  },
  templates: [
    {
      id: 'choose-expression',
      level: 1,
      generate(random) {
        const [principal, years] = [500 * random.drawInteger(2, 9), random.drawInteger(3, 9)];
        const [[frequency, k], rate] = [drawFrequency(random), random.drawItem([3, 6, 9])];
        const formatOption = (percentage, exponent) =>
          math`${principal} \times ${1 + percentage / 100}^{${exponent}}`;
        return {
          stem: tex`\$${principal} is invested at a nominal annual rate of ${rate}%, compounded ${frequency}. Which expression gives its value after ${years} years?`,
          answer: formatOption(rate / k, k * years),
          distractors: {
            rateNotDivided: formatOption(rate, k * years),
            yearsAsPeriods: formatOption(rate / k, years),
            frequencyIgnored: formatOption(rate, years),
          },
          solution: [
            tex`Each period earns $${rate}\% \div ${k} = ${rate / k}\%$, and there are $${k} \times ${years} = ${k * years}$ periods.`,
            formatOption(rate / k, k * years),
          ],
        };
      },
      verify({ text, numbers: [principal, rate, years] }, option) {
        const k = readFrequency(text);
        return option.formula.isEqualTo(simulateBalance(principal, rate / k, k * years));
      },
    },
    {
      id: 'depreciation',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [price, rate] = [500 * random.drawInteger(6, 19), random.drawInteger(8, 16)];
        const years = random.drawInteger(3, 6);
        const value = price * (1 - rate / 100) ** years;
        return {
          stem: tex`A motorbike costs \$${price} and depreciates by ${rate}% each year. Find its value after ${years} years, to the nearest dollar.`,
          answer: formatMoney(value),
          distractors: {
            simpleInterestUsed: formatMoney(price * (1 - (rate * years) / 100)),
            depreciationAsGrowth: formatMoney(price * (1 + rate / 100) ** years),
            lossGiven: formatMoney(price - value),
          },
          solution: [
            tex`Each year it keeps $${100 - rate}\%$ of its value.`,
            math`${price} \times ${1 - rate / 100}^{${years}} \approx ${Math.round(value)}`,
          ],
        };
      },
      verify: ({ numbers: [price, rate, years] }, option) =>
        option.formula.isEqualTo(Math.round(simulateBalance(price, -rate, years))),
    },
    {
      id: 'future-value',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [principal, years] = [500 * random.drawInteger(6, 19), random.drawInteger(5, 12)];
        const [[frequency, k], rate] = [drawFrequency(random), random.drawInteger(32, 68) / 10];
        const factor = 1 + rate / (100 * k);
        const value = principal * factor ** (k * years);
        return {
          stem: tex`Lena invests \$${principal} at a nominal annual rate of ${rate}%, compounded ${frequency}. Find the value after ${years} years, to the nearest dollar.`,
          answer: formatMoney(value),
          distractors: {
            simpleInterestUsed: formatMoney(principal * (1 + (rate * years) / 100)),
            yearsAsPeriods: formatMoney(principal * factor ** years),
            frequencyIgnored: formatMoney(principal * (1 + rate / 100) ** years),
          },
          solution: [
            tex`There are $${k}$ periods a year, so $${k * years}$ in all.`,
            math`${principal}\left(1 + \frac{${rate}}{${100 * k}}\right)^{${k * years}} \approx ${Math.round(value)}`,
          ],
        };
      },
      verify({ text, numbers: [principal, rate, years] }, option) {
        const k = readFrequency(text);
        return option.formula.isEqualTo(
          Math.round(simulateBalance(principal, rate / k, k * years)),
        );
      },
    },
    {
      id: 'real-value',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [principal, years] = [500 * random.drawInteger(4, 19), random.drawInteger(4, 9)];
        const [rate, inflation] = [
          random.drawInteger(35, 60) / 10,
          random.drawInteger(15, 30) / 10,
        ];
        const balance = principal * (1 + rate / 100) ** years;
        const priceFactor = 1 + inflation / 100;
        const realValue = formatSignificant(balance / priceFactor ** years);
        // IB mark schemes also accept `rate - inflation` as the real rate, so both must round alike.
        const approximation = principal * (1 + (rate - inflation) / 100) ** years;
        if (formatSignificant(approximation) !== realValue) return null;
        const formatOption = (amount) => math`\$${formatSignificant(amount)}`;
        return {
          stem: tex`Omar invests \$${principal} at ${rate}% a year, compounded yearly. Inflation is ${inflation}% a year. Find the real value of the investment after ${years} years, to 3 significant figures.`,
          answer: math`\$${realValue}`,
          distractors: {
            inflationIgnored: formatOption(balance),
            inflationAdded: formatOption(balance * priceFactor ** years),
            inflationAppliedOnce: formatOption(balance / priceFactor),
          },
          solution: [
            tex`The balance is $${principal} \times ${1 + rate / 100}^{${years}} \approx ${formatFixed(balance)}$.`,
            tex`Prices have been multiplied by $${priceFactor}^{${years}}$.`,
            math`${formatFixed(balance)} \div ${priceFactor}^{${years}} \approx ${realValue}`,
          ],
        };
      },
      verify: ({ numbers: [principal, rate, inflation, years] }, option) =>
        option.formula.isRoundedFrom(
          simulateBalance(principal, rate, years) / simulateBalance(1, inflation, years),
        ),
    },
    {
      id: 'required-rate',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [principal, years] = [500 * random.drawInteger(8, 12), random.drawInteger(5, 9)];
        const [price, inflation] = [500 * random.drawInteger(14, 19), random.drawInteger(2, 4)];
        const [frequency, k] = drawFrequency(random);
        const target = price * (1 + inflation / 100) ** years;
        const getRate = (amount, periodCount) =>
          100 * k * ((amount / principal) ** (1 / periodCount) - 1);
        const rate = getRate(target, k * years);
        const formatOption = (value) => math`${formatSignificant(value)}`;
        return {
          stem: tex`A piano costs \$${price} now, and its price rises by ${inflation}% each year. Sara invests \$${principal} at a nominal annual rate of $r\%$, compounded ${frequency}. After ${years} years she has exactly enough to buy it. Find $r$.`,
          answer: formatOption(rate),
          distractors: {
            rateNotDivided: formatOption(rate / k),
            frequencyIgnored: formatOption(getRate(target, years) / k),
            inflationAppliedOnce: formatOption(getRate(price * (1 + inflation / 100), k * years)),
            yearsAsPeriods: formatOption(getRate(target, years)),
          },
          solution: [
            tex`The piano will cost $${price} \times ${1 + inflation / 100}^{${years}} \approx ${formatFixed(target)}$.`,
            math`${principal}\left(1 + \frac{r}{${100 * k}}\right)^{${k * years}} = ${formatFixed(target)}`,
            math`r \approx ${formatSignificant(rate)}`,
          ],
        };
      },
      verify({ text, numbers: [price, inflation, principal, years] }, option) {
        const k = readFrequency(text);
        const getSurplus = (rate) =>
          simulateBalance(principal, rate / k, k * years) -
          simulateBalance(price, inflation, years);
        return option.formula.isRoundedFrom(findRoots(getSurplus, 0, 40, 8)[0]);
      },
    },
  ],
};
