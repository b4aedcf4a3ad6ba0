import type { Purchase } from '@/lib/billing/billing';
import type { Disk } from '@/lib/device/ports';
import type { Ticket } from '@/stores/tickets';
import type { Confirmed } from '@/stores/trades';

import { memoryDisk } from '../fakeDevice';
import { buyOrder, NOTES, NOW_MS } from '../orders';
import { playRound } from '../replay';
import { auditReview } from '../review/auditReview';
import { Account } from './account';
import { halfEven, quantityText } from './arithmetic';
import { agree, auditBook, auditHistory, auditQuote } from './audit';
import { pass, shiftClock } from './fakeTime';
import { createHeldProvider, quoteBody, type OpenCall } from './heldProvider';
import { createMarketView, type Request } from './marketView';
import { launchApp, promptBilling, settled, type App } from './runningApp';
import { POOLS, priceAt, priceTextAt, type Reply, type Step, type StepOf } from './steps';

interface AuditedTicket {
  real: Ticket;
  /** The books that it was opened on. Reset and Erase replace them. */
  account: Account | null;
  isClosed: boolean;
  hasHitCap: boolean;
  /** Null while the ticket is free, 'waiting' during a re-fetch, then the one trade's side. */
  state: 'waiting' | 'buy' | 'sell' | null;
}

interface OpenRequest {
  request: Request;
  call: OpenCall;
  leftMs: number;
  /** Tells a waiting buy whether its request was answered. */
  onEnd?(isAnswered: boolean): void;
}

/** The real stores beside the auditor. Each step goes to both, and they must then agree. */
export class World {
  private app!: App;
  private account: Account | null = null;
  private view = createMarketView();
  private provider = createHeldProvider();
  private stored = memoryDisk();
  private diskFails = false;
  private purchase: Purchase = { ok: true, value: 'token' };
  private tickets: AuditedTicket[] = [];
  private open: OpenRequest[] = [];
  /** Confirms whose result is due by the end of this step. */
  private due: { results: string[]; expected: string; taps: number }[] = [];

  constructor(private tally: (event: string) => void) {}

  async run(steps: Step[]): Promise<void> {
    jest.setSystemTime(NOW_MS);
    await this.restart();
    for (const step of [{ kind: 'age gate' } as const, ...steps, { kind: 'restart' } as const]) {
      const wasErased = this.account === null;
      this.stored.log.writes.length = this.stored.log.reads.length = 0;
      this.diskFails = 'diskFails' in step && step.diskFails;
      await this.take(step);
      await settled();
      this.audit(wasErased);
    }
  }

  private audit(wasErased: boolean): void {
    for (const { results, expected, taps } of this.due.splice(0)) {
      agree('Confirm fills or refuses by the rules', results, Array(taps).fill(expected));
      this.tally(expected);
    }
    agree('The age gate shows only after Erase', this.app.phase(), this.account ? 'ready' : 'gate');
    POOLS.forEach((_, pool) => auditQuote(this.app, pool, this.view.quote(pool)));
    if (this.account) return auditBook(this.app, this.account);
    agree('Erase leaves no key', [...this.stored.values.keys()], []);
    if (wasErased) agree('Nothing is written before the age gate', this.stored.log.writes, []);
  }

  private async take(step: Step): Promise<unknown> {
    const { app, account, view } = this;
    switch (step.kind) {
      case 'buy':
        return this.buy(step);
      case 'sell':
        return this.sell(step);
      case 'poll':
        void app.quotes.refresh([POOLS[step.pool].listing]);
        return this.expectRequest(step.pool, step.reply);
      case 'answer':
        return this.answer(this.open[step.request % this.open.length], step.reply);
      case 'wait':
        await pass(step.ms);
        this.followClock();
        for (const open of this.open.filter((waiting) => (waiting.leftMs -= step.ms) <= 0)) {
          this.end(open, null);
          // A reply after the timeout must count for nothing.
          open.call.resolve(quoteBody('7'));
        }
        return;
      case 'set clock':
        shiftClock(step.ms);
        return this.followClock();
      case 'accept clock':
        if (view.isClockBack()) {
          view.acceptClock();
          this.tally('clock accepted');
        }
        return app.acceptClock();
      case 'network':
        return app.device.setOnline((view.online = step.online));
      case 'close ticket': {
        const ticket = this.tickets[step.ticket];
        ticket?.real.close();
        if (ticket) ticket.isClosed = true;
        return this.answer(this.open.at(-1), step.reply);
      }
      case 'watch':
        account?.watched[step.on ? 'add' : 'delete'](POOLS[step.pool].token);
        return app.setWatched(POOLS[step.pool].listing, step.on);
      case 'rules':
        account?.setRules(step.rules);
        return app.pack.saveRules(step.rules);
      case 'purchase':
        this.purchase =
          step.outcome === 'paid' ? { ok: true, value: 't' } : { ok: false, refusal: step.outcome };
        if (account && this.purchase.ok) account.hasPack = true;
        return app.pack.purchase();
      case 'restart':
        return this.restart();
      case 'replay round':
        if (await playRound(app, step.seed)) this.tally('replay round');
        return;
      case 'reset':
      case 'erase':
        if (account) await auditHistory(app, account).then(() => auditReview(app));
        if (this.open.some(({ onEnd }) => onEnd)) this.tally(`${step.kind} during a re-fetch`);
        void app.record[step.kind]();
        this.account = account && step.kind === 'reset' ? account.afterReset() : null;
        if (!this.account) view.startOver(false);
        this.answer(this.open.at(-1), step.reply);
        view.latestTradeMs = 0;
        return;
      case 'age gate':
        if (!account) view.startOver(true);
        this.account ??= new Account();
        return app.record.confirmAge();
    }
  }

  /** Open requests and tickets die with the process. */
  private async restart(): Promise<void> {
    const nowMs = Date.now();
    // This also rewinds the fake clock.
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    [this.open, this.tickets] = [[], []];
    this.view.restart();
    const disk: Disk = {
      ...this.stored,
      setItem: (key, value) =>
        this.diskFails && !key.includes('cache')
          ? Promise.reject(new Error('Disk error'))
          : this.stored.setItem(key, value),
    };
    const billing = { ...promptBilling, purchasePack: async () => this.purchase };
    this.app = await launchApp({ disk, provider: this.provider, billing });
    this.app.device.setOnline(this.view.online);
    if (this.account) await auditHistory(this.app, this.account);
    if (this.account && this.account.lines.length > 64) this.tally('restart with several pages');
  }

  private followClock(): void {
    this.app.device.setForeground(true);
    this.account?.followClock();
  }

  private expectRequest(pool: number, reply: Reply | null, onEnd?: OpenRequest['onEnd']): void {
    const request = this.view.ask(pool);
    const calls = this.provider.calls.splice(0);
    agree('The provider is asked once, unless offline or busy', calls.length, +request.isSent);
    if (!request.isSent) return onEnd?.(false);
    this.open.push({ request, call: calls[0], leftMs: 10_000, onEnd });
    this.answer(this.open.at(-1), reply);
  }

  private answer(open: OpenRequest | undefined, reply: Reply | null): void {
    if (!open || !reply) return;
    const { call, request } = open;
    if (reply.kind === 'error') call.reject(reply.fault);
    else if (reply.kind === 'bad body') call.resolve(reply.body);
    else if (reply.kind === 'bad price') call.resolve(quoteBody(reply.priceUsd));
    else call.resolve(quoteBody(priceTextAt(request.pool, reply.level), reply.ageMs));
    this.end(open, reply);
  }

  private end(open: OpenRequest, reply: Reply | null): void {
    this.open = this.open.filter((other) => other !== open);
    this.view.hear(open.request, reply);
    open.onEnd?.(reply !== null && reply.kind !== 'error');
  }

  /** Taps Confirm. Gives null where the ticket is taken, so that the taps must change nothing. */
  private tap(step: StepOf<'buy' | 'sell'>, confirm: (ticket: Ticket) => Promise<Confirmed>) {
    let ticket = step.ticket === null ? undefined : this.tickets[step.ticket];
    if (!ticket) {
      const { account } = this;
      ticket = {
        real: this.app.openTicket(),
        account,
        isClosed: false,
        hasHitCap: false,
        state: null,
      };
      this.tickets = [ticket, ...this.tickets.slice(0, 2)];
    }
    const results: string[] = [];
    for (let tap = 0; tap < step.taps; tap += 1) {
      void confirm(ticket.real).then((result) =>
        results.push(result.ok ? result.value.side : result.refusal.reason)
      );
    }
    if (ticket.state) {
      agree('A ticket that is taken asks for no quote', this.provider.calls.length, 0);
      this.tally(`tap on a ticket that is ${ticket.state === 'waiting' ? 'waiting' : 'used'}`);
      return null;
    }
    const taken = Object.assign(ticket, { state: 'waiting' }) as AuditedTicket;
    /** Works out what the taps must give, and books the trade if there is one. */
    const decide = (refusalOn: (account: Account) => string | null, fill: () => void) => {
      const isOpen = !taken.isClosed && taken.account !== null && taken.account === this.account;
      const refusal =
        (isOpen ? refusalOn(taken.account!) : 'superseded') ??
        (this.diskFails ? 'not-saved' : null);
      if (!refusal) {
        fill();
        this.view.latestTradeMs = Math.max(this.view.latestTradeMs, Date.now());
      }
      taken.state = refusal ? null : step.kind;
      this.due.push({ results, expected: refusal ?? step.kind, taps: step.taps });
      return refusal;
    };
    return { ticket: taken, decide };
  }

  private spendOf({ spend, pool }: StepOf<'buy'>): bigint {
    if (typeof spend === 'number') return BigInt(spend);
    const limit = spend.startsWith('cash') ? this.account?.cash : this.account?.capRoom(pool);
    return (limit ?? 10_000n) + (spend.endsWith('+ 1') ? 1n : 0n);
  }

  private buy(step: StepOf<'buy'>): void {
    const { pool, previewLevel, hasNotes } = step;
    const buy = { pool, hasNotes, spend: this.spendOf(step), preview: priceAt(pool, previewLevel) };
    const order = {
      ...buyOrder(Number(buy.spend), priceTextAt(pool, previewLevel), POOLS[pool].listing),
      notes: hasNotes ? NOTES : { ...NOTES, thesis: 'Too short' },
    };
    const tapped = this.tap(step, (ticket) => ticket.buy(order));
    if (!tapped) return;
    this.expectRequest(pool, step.reply, (isAnswered) => {
      const quote = isAnswered ? this.view.quote(pool) : null;
      const refusal = tapped.decide(
        (account) => account.buyRefusal(buy, quote),
        () => this.account!.buy(buy, quote!)
      );
      if (refusal !== 'cap-reached' || tapped.ticket.hasHitCap || this.diskFails) return;
      tapped.ticket.hasHitCap = true;
      this.account!.hitCap(buy);
    });
  }

  private sell(step: StepOf<'sell'>): void {
    const { pool, percent } = step;
    const held = this.account?.positionIn(pool)?.qty ?? 100n;
    const qty = percent > 100 ? held + 1n : halfEven(held * BigInt(percent), 100n);
    const order = { pool: POOLS[pool].listing, qty: quantityText(qty) };
    const quote = this.view.quote(pool);
    this.tap(step, (ticket) => ticket.sell(order))?.decide(
      (account) => account.sellRefusal(pool, qty, quote),
      () => {
        this.account!.sell(pool, qty, quote!);
        if (!quote!.isRecent) this.tally('sell at the last known price');
      }
    );
    agree('A sell asks for no quote', this.provider.calls.length, 0);
  }
}
