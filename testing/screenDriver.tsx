import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createLocalBilling } from '@/lib/billing/localBilling';
import { deviceNow } from '@/lib/device/now';
import { createSimulator } from '@/stores/simulator';
import { AppRoot } from '@/ui/navigation/AppRoot';

import { fakeDevice, memoryDisk, memoryReceipt } from './fakeDevice';
import { NOTES } from './orders';
import { createStandInMarket } from './standInMarket';

/** Lets time pass, with all that it sets off. */
export async function pass(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // Screens mount a slice a frame, and a redraw can start a query that needs a redraw of its own.
  for (let frame = 0; frame < 10; frame += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

export const byId = (id: string) => screen.getAllByTestId(id)[0];
export const count = (id: string) => screen.queryAllByTestId(id).length;
export const sees = (text: string | RegExp) =>
  screen.queryAllByText(text, { exact: false }).length > 0;

async function press(element) {
  expect(element).toBeEnabled();
  fireEvent.press(element);
  await pass();
}

export async function tap(...ids: string[]) {
  for (const id of ids) await press(byId(id));
}
export const tapRow = (id: string, index: number) => press(screen.getAllByTestId(id)[index]);
export const tapLabel = (label: string | RegExp) => press(screen.getByLabelText(label));

export async function type(id: string, text: string) {
  fireEvent.changeText(byId(id), text);
  await pass();
}

/** The whole app on a fake phone, as it is at launch. */
export async function launch({
  values = undefined,
  market = createStandInMarket(),
  billing = undefined,
} = {}) {
  const device = fakeDevice(memoryDisk(values));
  const services = {
    market,
    device,
    now: deviceNow,
    billing: billing ?? createLocalBilling(memoryReceipt()),
  };
  const app = {
    market,
    device,
    simulator: createSimulator(services),
    book: () => app.simulator.record.root().book,
    trades: () =>
      Object.values(app.simulator.record.root().recent).flatMap(({ trade }) => trade ?? []),
    async setOnline(online: boolean) {
      act(() => device.setOnline(online));
      await pass();
    },
    async restart() {
      screen.unmount();
      app.simulator = createSimulator(services);
      await show();
    },
  };
  async function show() {
    render(<AppRoot simulator={app.simulator} />);
    await pass();
  }
  await show();
  return app;
}

export const passGate = () => tap('gate-adult', 'gate-simulation', 'gate-continue');

/** A fresh install, just past the age gate. */
export async function start(options = {}) {
  const app = await launch(options);
  await passGate();
  return app;
}

/** From Token Detail to a ticket that is ready to confirm. */
export async function fillBuy(amount: string) {
  await tap('token-buy');
  await type('ticket-amount', amount);
  if (count('ticket-thesis') > 0) {
    await type('ticket-thesis', NOTES.thesis);
    await type('ticket-invalidation', NOTES.invalidation);
  }
  await tap('ticket-verified');
}

export async function buy(amount: string) {
  await fillBuy(amount);
  await tap('ticket-confirm');
}

export const sell = (percent: number) =>
  tap('token-sell', `ticket-preset-${percent}`, 'ticket-verified', 'ticket-confirm');

/** On Token Detail, holding $100 bought at $0.50. */
export async function startHolding() {
  const app = await start();
  await tap('pool-row');
  await buy('100');
  return app;
}

export async function purchasePack() {
  await tap('tab-settings', 'settings-purchase');
  await pass(500);
}
