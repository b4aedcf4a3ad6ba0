import type { Simulator } from '@/stores/simulator';

import type { fakeFiles } from './fakeFiles';
import { valueOf } from './orders';

type App = Pick<Simulator, 'exporter' | 'importer'> & { device: ReturnType<typeof fakeFiles> };

export async function exportedText(app: App): Promise<string> {
  valueOf(await app.exporter.record());
  return app.device.exportFile.text!;
}

/** Chooses the file, and confirms the import if the file is fit. */
export async function importText(app: App, content: string | Uint8Array) {
  app.device.importFile.content = content;
  const checked = (await app.importer.choose(() => {}))!;
  return checked.ok ? app.importer.replaceWith(checked.value, () => {}) : checked;
}
