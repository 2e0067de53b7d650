import {
  FREE_ACTIVE_ASSIGNMENT_LIMIT,
  FREE_CLASS_LIMIT,
} from '@secantly/domain/rules/classLimits.js';
import { MAX_ENERGY } from '@secantly/domain/rules/energy.js';

/** What each role reads about its paid plan. */
export const PLAN_TEXTS = {
  student: {
    name: 'Secantly Pro',
    headline: 'Practise without running out',
    benefits: ['Unlimited energy, every day', 'No waiting for midnight', 'Cancel any time'],
    freeSummary: `${MAX_ENERGY} energy a day`,
    paidSummary: 'Unlimited energy',
  },
  teacher: {
    name: 'Secantly Teacher Pro',
    headline: 'Every class, every assignment',
    benefits: ['Unlimited classes', 'Unlimited homework, exams and check-ins', 'Cancel any time'],
    freeSummary: `${FREE_CLASS_LIMIT} class and ${FREE_ACTIVE_ASSIGNMENT_LIMIT} active assignments`,
    paidSummary: 'Unlimited classes and assignments',
  },
};
