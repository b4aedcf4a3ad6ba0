import { armedIn, armedSinceMs } from '@/lib/exits/triggers';
import { poolKey } from '@/lib/market/identity';
import { isTradeEntry } from '@/types/book';

import { NOW_MS, valueOf } from '../orders';
import { playRound } from '../replay';
import { auditReview } from '../review/auditReview';
import { exportedText, importText } from '../transfer';
import { Account } from './account';
import { agree, auditBook, auditHistory, auditPlans } from './audit';
import { booked, type Command } from './exitOrders';
import type { ExitStep, ExitStepOf } from './exitSteps';
import { pass } from './fakeTime';
import { launchApp, settled, type App } from './runningApp';
import { POOLS } from './steps';
import { createTapeMarket, tapePrice, ticksBetween, touchOnTape } from './tape';
import { UnsteadyDevice } from './unsteadyDevice';

const RULES = { lossPauseOn: true, lossPauseMin: 1 };
const POLL_MS = 20_000;

/**
 * One user's commands go to an app that stays open, to one that does not, and to an auditor who
 * reads every tick. All three must end with the same trades.
 */
export class ExitWorld {
  private steady!: App;
  private device = new UnsteadyDevice();
  private account!: Account;
  private file: { text: string; account: Account; atMs: number } | null = null;

  constructor(private tally: (event: string) => void) {}

  async run(steps: ExitStep[]): Promise<void> {
    jest.clearAllTimers();
    jest.setSystemTime(NOW_MS);
    this.steady = await launchApp({ provider: createTapeMarket() });
    await this.enter(await this.device.openTab());
    for (const step of steps) {
      await this.take(step);
      await settled();
      auditBook(this.steady, this.account);
      auditPlans(this.steady, this.account);
      this.device.tabs.forEach(auditShownPrices);
    }
    await this.auditRecords();
  }

  private async enter(tab: App): Promise<void> {
    this.account = Object.assign(new Account(), { hasPack: true, rules: RULES });
    for (const app of [this.steady, tab]) {
      valueOf(await app.record.confirmAge());
      await app.usePack(RULES);
    }
  }

  private async auditRecords(): Promise<void> {
    const tab = await this.device.pickUp(0);
    await tab.exits.settle();
    await auditHistory(this.steady, this.account);
    const [made, due] = [await tradesOf(tab), await tradesOf(this.steady)];
    agree('A closed app makes the trades of an open one', made, due);
    await auditReview(tab);
  }

  private async take(step: ExitStep): Promise<unknown> {
    const { device } = this;
    switch (step.kind) {
      case 'buy':
      case 'sell':
      case 'set':
      case 'remove':
        return this.command(step);
      case 'wait':
        return this.wait(step.ms);
      case 'close':
        return device.close();
      case 'kill':
        await this.stayAway();
        if (await device.kill(step.afterWrites, (app) => app.exits.settle()))
          this.tally('killed while filling');
        return;
      case 'open tab':
        return device.tabs.length < 2 && device.openTab();
      case 'poll every tab':
        return this.pollEveryTab(step);
      case 'wake both tabs':
        await this.stayAway();
        await device.openTab();
        await device.openTab();
        return this.pollEveryTab(step);
      case 'hear other tab':
        return device.hearOtherTab();
      case 'network':
        return device.tabs[step.tab]?.device.setOnline(step.on);
      case 'foreground':
        return device.tabs[step.tab]?.device.setForeground(step.on);
      case 'export': {
        const tab = await device.pickUp(step.tab);
        await tab.exits.settle();
        this.file = {
          text: await exportedText(tab),
          account: this.account.copy(),
          atMs: Date.now(),
        };
        return;
      }
      case 'import':
        return this.importFile();
      case 'replay round':
        return playRound(await device.pickUp(0), step.seed);
      case 'reset':
      case 'erase':
        return this.wipe(step);
    }
  }

  private async wait(ms: number): Promise<void> {
    this.watchTape(Date.now(), Date.now() + ms);
    for (let leftMs = ms; leftMs > 0; leftMs -= POLL_MS) await pass(Math.min(leftMs, POLL_MS));
    await this.steady.exits.settle();
    this.steady.clock.tick();
    this.account.followClock();
  }

  private stayAway(): Promise<void> {
    this.device.close();
    return this.wait(45_000);
  }

  private watchTape(afterMs: number, untilMs: number): void {
    for (const atMs of ticksBetween(afterMs, untilMs))
      this.account.watchTick(atMs, (pool) => tapePrice(pool, atMs)).forEach(this.tally);
  }

  private isBehind(app: App): boolean {
    return app.phase() === 'ready' && app.book().counts.entries < this.account.lines.length;
  }

  private async pollEveryTab({
    pool,
    diskFails,
  }: ExitStepOf<'poll every tab' | 'wake both tabs'>): Promise<void> {
    const { device } = this;
    const behind = device.tabs.filter((app) => this.isBehind(app)).length;
    if (behind > 0 && diskFails) this.tally('a fill that could not be saved');
    else if (behind === 2) this.tally('two tabs race to fill');
    device.diskFails = diskFails;
    await Promise.all(device.tabs.map((app) => app.quotes.refresh([POOLS[pool].listing])));
    await settled();
    device.diskFails = false;
  }

  /** The wipe overtakes a settlement that is already asking the provider. */
  private async wipe({ kind, tab }: ExitStepOf<'reset' | 'erase'>): Promise<void> {
    await this.auditRecords();
    await this.stayAway();
    const app = await this.device.pickUp(tab);
    if (this.isBehind(app)) this.tally(`${kind} while exits are due`);
    await Promise.all([app.exits.settle(), app.record[kind](), this.steady.record[kind]()]);
    if (kind === 'erase') await this.enter(app);
    else this.account = this.account.afterReset();
    // Only the open app saw the last losses, and Reset keeps their pause.
    await this.wait(RULES.lossPauseMin * 60_000);
  }

  /** The file's exits fill as if it had been in use since it was made. */
  private async importFile(): Promise<void> {
    if (!this.file) return;
    const { text, account, atMs } = this.file;
    await this.auditRecords();
    await this.stayAway();
    // An import keeps a pause that is running, which only the open app may know of.
    while (this.account.pause) await this.wait(45_000);
    for (const app of [this.steady, await this.device.pickUp(0)])
      valueOf(await importText(app, text));
    this.account = account.copy();
    this.watchTape(atMs, Date.now());
    if (this.account.lines.length > account.lines.length)
      this.tally('exits due in an imported file');
    await this.wait(0);
  }

  private async command(step: Command): Promise<void> {
    const price = tapePrice(step.pool, Date.now());
    if (price === null) return;
    const tab = await this.device.pickUp(step.tab);
    const { expected, send } = booked(this.account, step, {
      price,
      isRecent: true,
      status: 'RECENT',
    });
    for (const app of [this.steady, tab]) {
      // A screen shows the pool before any command, but a buy must settle exits by itself.
      if (step.kind !== 'buy') await app.quotes.refresh([POOLS[step.pool].listing]);
      const result = await send(app);
      agree(`The result of ${step.kind}`, result.ok ? null : result.refusal.reason, expected);
    }
    if (expected) this.tally(expected);
    await settled();
    auditBook(tab, this.account);
    auditPlans(tab, this.account);
  }
}

/** Every field of every trade. */
const tradesOf = async (app: App): Promise<string[][]> =>
  (await app.entries())
    .filter(isTradeEntry)
    .map(({ trade }) => Object.entries(trade).map(String).sort());

function auditShownPrices(app: App): void {
  if (app.phase() !== 'ready') return;
  for (const held of armedIn(app.book())) {
    const shown = app.quotes.store.getState().held[poolKey(held)];
    const levels = {
      atOrBelowUsd: held.exits.stopPriceUsd,
      atOrAboveUsd: held.exits.targetPriceUsd,
    };
    const touch =
      shown && touchOnTape(held, levels, armedSinceMs(held), Date.parse(shown.fetchedAt));
    agree('No price on screen is later than an unsettled trigger', touch?.atMs, undefined);
  }
}
