import { formatTable, math, tex } from '#authoring/format.js';
import { isClose, sumValues } from '#authoring/numerics.js';
import { createIntegerOptions } from '#authoring/options.js';

import { drawIntegers, readTable } from '../dataSets.js';

const MEASUREMENTS = [
  'The mass of an apple',
  'The time taken to run one lap',
  'The height of a tree',
  'The volume of water in a bottle',
  'The length of a leaf',
  'The temperature of a cup of tea',
];
const LARGE_COUNTS = [
  'The number of stars in a galaxy',
  'The population of a city',
  'The number of words in a book',
];
const STEPPED_VALUES = ['A shoe size, such as 7 or 7.5', 'A price in dollars and cents'];
const CATEGORIES = ['The colour of a car', 'The language spoken in a home', 'A favourite sport'];

const METHODS = [
  {
    name: 'Simple random',
    misconception: 'mistakenForSimpleRandom',
    describe: (size) =>
      `numbers all the members and uses a computer to draw ${size} different numbers`,
    reason: 'Every possible group of this size is equally likely to be drawn.',
  },
  {
    name: 'Systematic',
    misconception: 'mistakenForSystematic',
    describe: (size) =>
      `starts at a random name on the membership list and takes every tenth name, which gives ${size} members`,
    reason: 'Members are taken from a list at a fixed interval.',
  },
  {
    name: 'Stratified',
    misconception: 'mistakenForStratified',
    describe: (size) =>
      `splits the members into age groups and draws at random from each, in proportion to its size, to get ${size} members`,
    reason: 'Each group gets a proportional share, which is drawn at random.',
  },
  {
    name: 'Quota',
    misconception: 'mistakenForQuota',
    describe: (size) =>
      `stops members at the door until she has asked ${size / 2} adults and ${size / 2} juniors`,
    reason: 'Each group has a target, which is filled without random selection.',
  },
  {
    name: 'Convenience',
    misconception: 'mistakenForConvenience',
    describe: (size) => `asks the ${size} members who happen to be in the café`,
    reason: 'She takes whoever is easiest to reach.',
  },
];

const BIASED_SURVEYS = [
  ['how often residents exercise', 'gym'],
  ['how many books residents read', 'library'],
  ['how residents travel to work', 'station'],
  ['how often residents see films', 'cinema'],
];

export default {
  id: 'sampling-methods',
  title: 'Populations and samples',
  syllabusCodes: ['SL 4.1'],
  misconceptions: {
    largeCountAsContinuous: {
      label: 'A large count taken as continuous',
      explanation:
        'You chose a count because it has very many possible values. A count still jumps from one whole number to the next, so it is discrete.',
    },
    decimalsAsContinuous: {
      label: 'Decimals taken to mean continuous',
      explanation:
        'You chose a quantity because it can have decimals. It moves in fixed steps with nothing in between, so it is discrete.',
    },
    categoryAsContinuous: {
      label: 'A category taken as continuous',
      explanation:
        'You chose something with many possible answers, but they are categories. Continuous data are numbers measured on a scale.',
    },
    sampleAsPopulation: {
      label: 'Sample taken as the population',
      explanation:
        'You chose the people who were asked. They are the sample; the population is the whole group that the study is about.',
    },
    populationTooWide: {
      label: 'Population taken as everyone',
      explanation:
        'You used the everyday meaning of population. In statistics it is only the group that the study is about.',
    },
    subgroupAsPopulation: {
      label: 'Only those who say yes counted',
      explanation:
        'You chose the people with the feature being studied. The population includes everyone the study is about, whatever they would answer.',
    },
    mistakenForSimpleRandom: {
      label: 'Mistaken for simple random',
      explanation:
        'You called this a simple random sample. That needs every possible group of members to be equally likely, and here some groups can never be chosen.',
    },
    mistakenForSystematic: {
      label: 'Mistaken for systematic',
      explanation:
        'You took systematic to mean following a plan. It means taking members from a list at a fixed interval, such as every tenth name.',
    },
    mistakenForStratified: {
      label: 'Mistaken for stratified',
      explanation:
        'You called this stratified. That needs both a split into groups and a random draw from each group in proportion to its size.',
    },
    mistakenForQuota: {
      label: 'Mistaken for quota',
      explanation:
        'You took a fixed sample size to be a quota. Quota sampling sets a target for each of several groups and fills it without random selection.',
    },
    mistakenForConvenience: {
      label: 'Mistaken for convenience',
      explanation:
        'You called this convenience sampling because it is easy to do. A convenience sample takes whoever is at hand, with no groups and no random selection.',
    },
    sizeRemovesBias: {
      label: 'Bigger sample expected to fix bias',
      explanation:
        'You asked more of the same kind of people. A larger sample reduces chance variation, but it still leaves out the same part of the population.',
    },
    biasedFrameKept: {
      label: 'Random draw from a biased group',
      explanation:
        'You drew at random from a group that is itself untypical. Every member of the population needs a chance of being chosen.',
    },
    volunteersAsRandom: {
      label: 'Volunteers taken as random',
      explanation:
        'You let people choose themselves. Those with a strong interest are more likely to reply, so the researcher must do the choosing.',
    },
    equalShares: {
      label: 'Sample split equally',
      explanation:
        'You gave this group one third of the total, as if all three were equal. In a stratified sample, a larger group gets a proportionally larger share.',
    },
    percentageAsCount: {
      label: 'Count and percentage confused',
      explanation:
        'You treated the number sampled from the group as its percentage of the school. These agree only in a sample of 100, so use the actual sample size.',
    },
    groupLeftOutOfTotal: {
      label: 'Group left out of the total',
      explanation:
        'You compared the group with the other groups only. Its share is its size divided by the size of the whole school, itself included.',
    },
    totalForGroup: {
      label: 'Whole population given',
      explanation:
        'You found the size of the whole school. Subtract the other groups to get the size of this one.',
    },
  },
  templates: [
    {
      id: 'continuous-variable',
      level: 1,
      generate: (random) => ({
        stem: 'Which of these is a continuous variable?',
        answer: random.drawItem(MEASUREMENTS),
        distractors: {
          largeCountAsContinuous: random.drawItem(LARGE_COUNTS),
          decimalsAsContinuous: random.drawItem(STEPPED_VALUES),
          categoryAsContinuous: random.drawItem(CATEGORIES),
        },
        solution: [
          'A continuous variable is measured, and can take any value in an interval.',
          'Counts and values in fixed steps are discrete. Categories are not numerical.',
        ],
      }),
      verification: 'independent-solve',
    },
    {
      id: 'identify-population',
      level: 1,
      generate(random) {
        const [townSize, schoolSize] = [
          1000 * random.drawInteger(5, 9),
          50 * random.drawInteger(8, 19),
        ];
        const [sampleSize, yesCount] = [10 * random.drawInteger(4, 9), random.drawInteger(11, 29)];
        return {
          stem: `A school of ${schoolSize} students is in a town of ${townSize} people. To estimate how many of its students cycle to school, it asks ${sampleSize} of them, and ${yesCount} say that they do. What is the size of the population in this study?`,
          ...createIntegerOptions(schoolSize, {
            sampleAsPopulation: sampleSize,
            populationTooWide: townSize,
            subgroupAsPopulation: yesCount,
          }),
          solution: [
            `The study is about all ${schoolSize} students, so they are the population.`,
            `The ${sampleSize} who were asked are the sample.`,
          ],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'name-method',
      level: 2,
      generate(random) {
        const [method, ...otherMethods] = random.drawSample(METHODS);
        return {
          stem: `The manager of a sports club ${method.describe(10 * random.drawInteger(2, 8))}. Which sampling method is this?`,
          answer: method.name,
          distractors: Object.fromEntries(
            otherMethods.map(({ misconception, name }) => [misconception, name]),
          ),
          solution: [method.reason, `This is ${method.name.toLowerCase()} sampling.`],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'stratum-size',
      level: 3,
      generate(random) {
        const [shares, interval] = [drawIntegers(random, 3, 8, 30), random.drawItem([5, 10, 20])];
        const index = random.drawInteger(0, 2);
        const [share, sampleSize] = [shares[index], sumValues(shares)];
        if (sampleSize % 10 !== 0) return null;
        const table = formatTable([
          ['Year', 10, 11, 12],
          ['Students', ...shares.map((count) => count * interval)],
        ]);
        return {
          stem: `A sample of ${sampleSize} students, stratified by year, is taken from this school. How many come from Year ${10 + index}?${table}`,
          ...createIntegerOptions(share, {
            equalShares: sampleSize / 3,
            percentageAsCount: (100 * share) / sampleSize,
            groupLeftOutOfTotal: (sampleSize * share) / (sampleSize - share),
          }),
          solution: [
            tex`The school has $${sampleSize * interval}$ students.`,
            math`(${share * interval} \div ${sampleSize * interval}) \times ${sampleSize} = ${share}`,
          ],
        };
      },
      verify(stem, option) {
        const [sampleSize, year] = stem.numbers;
        const [years, sizes] = readTable(stem);
        return isClose(
          option.formula.value / sizes[years.indexOf(year)],
          sampleSize / sumValues(sizes),
        );
      },
    },
    {
      id: 'reduce-bias',
      level: 4,
      generate(random) {
        const [subject, venue] = random.drawItem(BIASED_SURVEYS);
        const size = 10 * random.drawInteger(4, 9);
        return {
          stem: `A council wants to know ${subject}. It asks ${size} people at the ${venue}. Which change does most to reduce the bias?`,
          answer: random.drawItem([
            `Draw ${size} names from a list of all residents`,
            'Visit homes drawn at random from the whole town',
          ]),
          distractors: {
            sizeRemovesBias: `Ask ${10 * size} people at the ${venue}`,
            biasedFrameKept: `Use random numbers to choose ${size} people at the ${venue}`,
            volunteersAsRandom: 'Post the survey online for anyone to answer',
          },
          solution: [
            `People at the ${venue} are not typical of all residents on this subject.`,
            'Only a random draw from the whole town gives every resident a chance of being chosen.',
          ],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'unknown-stratum',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [[first, second, third], interval] = [
          drawIntegers(random, 3, 9, 28),
          random.drawInteger(6, 12),
        ];
        if (third === first || third === second) return null;
        const sampleSize = first + second + third;
        const knownSize = (first + second) * interval;
        return {
          stem: tex`A school has $${first * interval}$ juniors, $${second * interval}$ intermediates and $k$ seniors. A sample of $${sampleSize}$, stratified by these groups, contains exactly $${third}$ seniors, with no rounding. Find $k$.`,
          ...createIntegerOptions(third * interval, {
            groupLeftOutOfTotal: (knownSize * third) / sampleSize,
            percentageAsCount: (knownSize * third) / (100 - third),
            totalForGroup: sampleSize * interval,
            equalShares: knownSize / 2,
          }),
          solution: [
            math`\frac{k}{${knownSize} + k} \times ${sampleSize} = ${third}`,
            math`${sampleSize}k = ${knownSize * third} + ${third}k`,
            math`k = ${third * interval}`,
          ],
        };
      },
      verify({ numbers: [juniors, intermediates, sampleSize, sampledSeniors] }, option) {
        const seniors = option.formula.value;
        return isClose(
          (sampleSize * seniors) / (juniors + intermediates + seniors),
          sampledSeniors,
        );
      },
    },
  ],
};
