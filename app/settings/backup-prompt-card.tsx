export function BackupPromptCard(): null {
  return null;
}
