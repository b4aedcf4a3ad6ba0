import { jsonOf } from '@/lib/storage/format';
import { ROOT_KEY } from '@/lib/storage/keys';
import { CSV_HEADER } from '@/lib/transfer/exportCsv';
import { EXPORT_VERSION } from '@/lib/transfer/exportJson';
import { demand, FileProblem } from '@/lib/transfer/fileProblem';

const WANTED = 'Choose the .json file that Export data made.';
const NOT_AN_EXPORT = `It is not an export from this app. ${WANTED}`;

/** Notepad and PowerShell can save as UTF-16, which starts with one of these bytes. */
const ENCODINGS: Record<number, string> = { 0xff: 'utf-16le', 0xfe: 'utf-16be' };

function textOf(bytes: Uint8Array): string {
  try {
    // Without `fatal`, a file in another encoding would lose its notes' accents unnoticed.
    return new TextDecoder(ENCODINGS[bytes[0] ?? 0] ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileProblem(
      `It is not text in UTF-8. ${WANTED} If you edited that, save it as UTF-8.`
    );
  }
}

function whyNotJson(text: string): string {
  if (text.trim() === '') return `It is empty. ${WANTED}`;
  if (text.startsWith(CSV_HEADER))
    return `The CSV is for spreadsheets, and holds only trades. ${WANTED}`;
  return text.trimStart().startsWith('{') || text.includes('"formatVersion"')
    ? 'It is cut short or damaged, and is no longer valid JSON. Try another copy of it.'
    : NOT_AN_EXPORT;
}

/** The object in an export of this or an earlier release, with its fields yet to be checked. */
export function exportJsonIn(bytes: Uint8Array): Record<string, unknown> {
  const text = textOf(bytes);
  const parsed = jsonOf(text);
  demand(parsed !== undefined, () => whyNotJson(text));
  const json = Object(parsed) as Record<string, unknown>;
  demand(!(ROOT_KEY in json), () => `It holds raw data from the recovery screen. ${WANTED}`);
  const version = json.formatVersion;
  demand(typeof version === 'number' && Number.isInteger(version) && version > 0, () =>
    'portfolio' in json ? 'Its formatVersion is missing or not valid.' : NOT_AN_EXPORT
  );
  demand(
    version <= EXPORT_VERSION,
    () =>
      `It is in format ${version}, from a newer version of this app. Update the app to import it.`
  );
  demand('portfolio' in json, () => NOT_AN_EXPORT);
  return json;
}
