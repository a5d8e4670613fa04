import { z } from 'zod';

import { type DecimalSeparator, readAmount } from './money';

function transformAmountText(
  text: string,
  decimalSeparator: DecimalSeparator,
  context: z.RefinementCtx,
): string {
  const result = readAmount(text, decimalSeparator);
  if (result.ok) return result.amount;
  context.addIssue({ code: 'custom', message: `amount.${result.error}` });
  return z.NEVER;
}

/** Returns a schema that turns the text of an amount field into a stored amount. */
export function createAmountInputSchema(decimalSeparator: DecimalSeparator): z.ZodType<string, string> {
  return z.string().transform((text, context) => transformAmountText(text, decimalSeparator, context));
}

/** As `createAmountInputSchema`, except that blank text gives undefined. */
export function createOptionalAmountInputSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<string | undefined, string> {
  return z
    .string()
    .transform((text, context) =>
      text.trim() === '' ? undefined : transformAmountText(text, decimalSeparator, context),
    );
}

/** Returns the text with which a field shows a stored amount: `250` for `250.00`, and blank for none. */
export function toAmountInput(amount: string | undefined, decimalSeparator: DecimalSeparator): string {
  return (amount ?? '').replace(/\.00$/, '').replace('.', decimalSeparator);
}
