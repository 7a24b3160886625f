import { z } from 'zod';
import { defineRoutes } from './route';

const healthy = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export const healthRoutes = defineRoutes('health', {
  ready: {
    method: 'GET',
    path: '/health',
    summary: 'Readiness: answers while the database does',
    access: 'public',
    reply: healthy,
  },
  alive: {
    method: 'GET',
    path: '/health/live',
    summary: 'Liveness: answers while the process does',
    access: 'public',
    reply: healthy,
  },
});
