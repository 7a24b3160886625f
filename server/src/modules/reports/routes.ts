import { reportRoutes, statementFileName } from '@samobranka/core/contract/reports';
import { bufferOnDisk } from '../../http/buffer-on-disk';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { sumTakings, sumToday } from './sum-takings';
import { writeStatement } from './write-statement';

export const reportEndpoints: Endpoint[] = [
  endpoint(reportRoutes.today, (context, { caller }) => sumToday(context, caller.venueId)),
  endpoint(reportRoutes.takings, (context, { caller, query }) =>
    sumTakings(context, caller.venueId, query),
  ),
  endpoint(reportRoutes.statement, async (context, { caller, query, language, reply }) => {
    const chunks = await writeStatement(context, caller.venueId, query, language);
    const statement = await bufferOnDisk(chunks);
    reply.type('text/csv; charset=utf-8');
    reply.header('content-disposition', `attachment; filename="${statementFileName(query)}"`);
    return statement;
  }),
];
