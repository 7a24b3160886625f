import { zodResolver } from '@hookform/resolvers/zod';
import { groupDigits } from '@samobranka/core/rules/money';
import { useForm, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { i18n } from '../i18n';

function explain(issue: z.core.$ZodRawIssue): string {
  const { t } = i18n;
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return t('common.invalid.required');
  }
  if (issue.code === 'too_small') {
    const count = Number(issue.minimum);
    if (issue.origin === 'string') return t('common.invalid.tooShort', { count });
    return t('common.invalid.tooSmall', { limit: groupDigits(count) });
  }
  if (issue.code === 'too_big') {
    const count = Number(issue.maximum);
    if (issue.origin === 'string') return t('common.invalid.tooLong', { count });
    return t('common.invalid.tooBig', { limit: groupDigits(count) });
  }
  return t(Number.isNaN(issue.input) ? 'common.invalid.number' : 'common.invalid.other');
}

/** A form checked by a schema of the contract, with its errors in the user's language. */
export function useSchemaForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  options?: Omit<UseFormProps<NoInfer<Values>, unknown, NoInfer<Output>>, 'resolver'>,
): UseFormReturn<Values, unknown, Output> {
  return useForm({ resolver: zodResolver(schema, { error: explain }), ...options });
}
