import { DEVELOPMENT_SERVER_PORT } from '../development-values';

export interface PreviewOptions {
  /** `empty`, `sample`, `tenth` or `large`. Replaces the stored data with an onboarded phone. */
  dataset: string | null;
  seed: number;
  isPremium: boolean;
  /** A local date-time from which the clock runs. */
  now: string | null;
  languageTag: string;
  theme: string | null;
  /** Draws a phone's safe-area insets at phone width too. */
  hasInsets: boolean;
  apiBaseUrl: string;
}

/** Reads the query parameters, and removes `dataset` from the address so that a reload keeps later changes. */
export function takePreviewOptions(): PreviewOptions {
  const url = new URL(window.location.href);
  const parameters = new URLSearchParams(url.search);
  url.searchParams.delete('dataset');
  window.history.replaceState(null, '', url);
  return {
    dataset: parameters.get('dataset'),
    seed: Number(parameters.get('seed') ?? 1),
    isPremium: parameters.get('premium') === '1',
    now: parameters.get('now'),
    languageTag: parameters.get('locale') ?? navigator.language,
    theme: parameters.get('theme'),
    hasInsets: parameters.get('insets') === '1',
    apiBaseUrl: `http://${url.hostname}:${parameters.get('serverPort') ?? DEVELOPMENT_SERVER_PORT}`,
  };
}
