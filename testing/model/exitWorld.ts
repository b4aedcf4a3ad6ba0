import { armedIn, armedSinceMs } from '@/lib/exits/triggers';
import { poolKey } from '@/lib/market/identity';
import { isTradeEntry } from '@/types/book';
import type { Outcome } from '@/types/outcome';
import type { ExitLevels } from '@/types/records';

import { buyOrder, NOW_MS, valueOf } from '../orders';
import { Account, type Plan } from './account';
import { halfEven, priceText, quantityText } from './arithmetic';
import { agree, auditBook, auditHistory, auditPlans } from './audit';
import type { ExitStep, ExitStepOf, TypedPlan } from './exitSteps';
import { pass } from './fakeTime';
import type { KnownQuote } from './marketView';
import { launchApp, settled, type App } from './runningApp';
import { POOLS } from './steps';
import { createTapeMarket, tapePrice, ticksBetween, touchOnTape } from './tape';
import { UnsteadyDevice } from './unsteadyDevice';

const RULES = { lossPauseOn: true, lossPauseMin: 1 };
const POLL_MS = 20_000;

type Command = ExitStepOf<'buy' | 'sell' | 'set' | 'remove'>;

function planAt(price: bigint, { stop, target, percent }: TypedPlan): Plan {
  const level = (share: number | null) => (share === null ? null : (price * BigInt(share)) / 100n);
  return { stop: level(stop), target: level(target), percent };
}

const levelsOf = ({ stop, target, percent }: Plan): ExitLevels => ({
  stopPriceUsd: stop === null ? null : priceText(stop),
  targetPriceUsd: target === null ? null : priceText(target),
  targetPercent: percent,
});

const levelRefusal = (plan: TypedPlan | null) =>
  plan?.stop === 100 || plan?.target === 100 ? 'levels' : null;

/**
 * One user's commands go to an app that stays open, to one that does not, and to an auditor who
 * reads every tick. All three must end with the same trades.
 */
export class ExitWorld {
  private steady!: App;
  private device = new UnsteadyDevice();
  private account!: Account;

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

  private async command(step: Command): Promise<void> {
    const price = tapePrice(step.pool, Date.now());
    if (price === null) return;
    const tab = await this.device.pickUp(step.tab);
    const { expected, send } = this.order(step, { price, isRecent: true, status: 'RECENT' });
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

  /** Books a command with the auditor, and gives the same command for an app. */
  private order(step: Command, quote: KnownQuote): Order {
    const { account } = this;
    const { pool } = step;
    const { listing } = POOLS[pool];
    const held = account.positionIn(pool);
    switch (step.kind) {
      case 'buy': {
        const buy = { pool, spend: BigInt(step.spend), preview: quote.price, hasNotes: true };
        const plan = step.plan && planAt(quote.price, step.plan);
        const exits = plan ? levelsOf(plan) : undefined;
        const order = { ...buyOrder(step.spend, priceText(quote.price), listing), exits };
        const expected = account.buyRefusal(buy, quote) ?? levelRefusal(step.plan);
        if (!expected) account.buy(buy, quote);
        if (!expected && plan) account.positionIn(pool)!.plan = plan;
        return { expected, send: (app) => app.trades.buy(order) };
      }
      case 'sell': {
        const qty = halfEven((held?.qty ?? 100n) * BigInt(step.percent), 100n);
        const expected = account.sellRefusal(pool, qty, quote);
        if (!expected) account.sell(pool, qty, quote);
        const order = { pool: listing, qty: quantityText(qty) };
        return { expected, send: (app) => app.openTicket().sell(order) };
      }
      case 'set': {
        const plan = planAt(quote.price, step.plan);
        const expected = held ? levelRefusal(step.plan) : 'no-position';
        if (held && !expected) held.plan = plan;
        return { expected, send: (app) => app.exits.set(listing, levelsOf(plan)) };
      }
      case 'remove':
        if (held?.plan) held.plan = step.which && { ...held.plan, [step.which]: null };
        return { expected: null, send: (app) => app.exits.remove(listing, step.which) };
    }
  }
}

interface Order {
  /** The reason for refusing it, if any. */
  expected: string | null;
  send(app: App): Promise<Outcome<unknown, { reason: string }>>;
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
