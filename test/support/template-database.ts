import { migrate } from '@samobranka/server/db/migrate';
import { createScratchDatabase } from './databases';

/** Migrates once per run; each test file then copies the result. Resolves to the clean-up. */
export default async function prepareTemplateDatabase(): Promise<() => Promise<void>> {
  const template = await createScratchDatabase();
  await migrate(template.url);
  process.env.TEMPLATE_DATABASE = template.name;
  return () => template.drop();
}
