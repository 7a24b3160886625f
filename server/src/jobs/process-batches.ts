import type { Context } from '../context';

interface BatchOptions<Row> {
  batchSize: number;
  /** No batch starts after this, so that a slow gateway cannot occupy every worker. */
  timeoutMs: number;
  readBatch: (limit: number) => Promise<Row[]>;
  processRow: (row: Row) => Promise<unknown>;
}

/** Processes each batch's rows concurrently. A row that throws is logged and stops no other row. */
export async function processBatches<Row extends { id: string }>(
  { log }: Pick<Context, 'log'>,
  { batchSize, timeoutMs, readBatch, processRow }: BatchOptions<Row>,
): Promise<void> {
  const timeout = AbortSignal.timeout(timeoutMs);
  let batch: Row[];
  do {
    batch = await readBatch(batchSize);
    await Promise.all(
      batch.map((row) =>
        processRow(row).catch((err: unknown) => {
          log.error({ err, id: row.id }, 'A sweep failed to process a row');
        }),
      ),
    );
  } while (batch.length === batchSize && !timeout.aborted);
}
