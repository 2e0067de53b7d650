import { CURRICULA } from '@secantly/domain/rules/curricula.js';
import { Router } from 'express';
import { z } from 'zod';

import { createFilterSchema } from '../requestSchemas.js';
import { loadCoverage } from './coverageService.js';

const COVERAGE_FILTERS = z.object({
  curriculum: createFilterSchema(z.enum(CURRICULA)),
  showsGapsOnly: createFilterSchema(z.stringbool()),
});

export function createCoverageRouter(context) {
  return Router().get('/coverage', async (request, response) => {
    const filters = COVERAGE_FILTERS.parse(request.query);
    const coverage = await loadCoverage(context, request.bankCache, filters);
    response.render('backoffice/coverage', { filters, ...coverage });
  });
}
