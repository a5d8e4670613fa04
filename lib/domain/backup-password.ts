import { z } from 'zod';

export const MIN_BACKUP_PASSWORD_LENGTH = 8;

/** Makes a password independent of the keyboard: composed or decomposed, full or half width. */
export function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export const newBackupPasswordSchema = z
  .object({
    password: z
      .string()
      .refine(
        (password) => Array.from(normalizePassword(password)).length >= MIN_BACKUP_PASSWORD_LENGTH,
        `backup.validation.passwordTooShort:${MIN_BACKUP_PASSWORD_LENGTH}`,
      ),
    confirmation: z.string(),
  })
  .refine(({ password, confirmation }) => normalizePassword(password) === normalizePassword(confirmation), {
    path: ['confirmation'],
    error: 'backup.validation.passwordMismatch',
  });

export const existingBackupPasswordSchema = z.object({
  password: z.string().min(1, 'backup.validation.passwordRequired'),
});
