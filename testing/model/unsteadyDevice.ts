import type { Disk } from '@/lib/device/ports';

import { createOrigin } from '../disks/tabs';
import { launchApp, settled, type App } from './runningApp';
import { createTapeMarket } from './tape';

/** One disk, on which the app is opened in up to two tabs, closed and killed. */
export class UnsteadyDevice {
  tabs: App[] = [];
  diskFails = false;
  private values = new Map<string, string>();
  private origin = createOrigin(this.values);
  /** Shared by the tabs that are open now. At zero, their disk never answers again. */
  private life = { writesLeft: Infinity };

  async openTab(): Promise<App> {
    const { life } = this;
    const { disk: real, otherTabs } = this.origin.openTab();
    const write = (step: () => Promise<void>): Promise<void> => {
      if ((life.writesLeft -= 1) < 0) return new Promise(() => {});
      return this.diskFails ? Promise.reject(new Error('Disk error')) : step();
    };
    const disk: Disk = {
      ...real,
      setItem: (key, value) => write(() => real.setItem(key, value)),
      multiRemove: (keys) => write(() => real.multiRemove(keys)),
    };
    const app = await launchApp({ disk, otherTabs, provider: createTapeMarket() });
    this.tabs.push(app);
    return app;
  }

  close(): void {
    this.life.writesLeft = 0;
    this.tabs.forEach((app) => app.stop());
    [this.tabs, this.life, this.origin] = [[], { writesLeft: Infinity }, createOrigin(this.values)];
  }

  /** Dies partway through `work`. Gives true if it had more to write. */
  async kill(afterWrites: number, work: (app: App) => unknown): Promise<boolean> {
    const app = this.tabs[0] ?? (await this.openTab());
    this.life.writesLeft = afterWrites;
    work(app);
    await settled();
    const wasCutShort = this.life.writesLeft < 0;
    this.close();
    return wasCutShort;
  }

  async hearOtherTab(): Promise<void> {
    this.origin.deliverEvents();
    await settled();
  }

  /** A tab as the user finds it on picking it up. */
  async pickUp(tab: number): Promise<App> {
    await this.hearOtherTab();
    const app = this.tabs[tab] ?? this.tabs[0] ?? (await this.openTab());
    app.device.setOnline(true);
    app.device.setForeground(true);
    return app;
  }
}
