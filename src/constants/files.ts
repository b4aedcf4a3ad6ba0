const JSON_FILE = { mimeType: 'application/json', UTI: 'public.json' };

/** Each kind has one name, so that Erase knows every file to delete. */
export const EXPORT_FILES = {
  record: { name: 'meme-coin-simulator.json', ...JSON_FILE },
  trades: {
    name: 'meme-coin-simulator-trades.csv',
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  },
  recovery: { name: 'meme-coin-simulator-recovery.json', ...JSON_FILE },
};
export type FileKind = keyof typeof EXPORT_FILES;

export const MAX_IMPORT_MB = 100;
