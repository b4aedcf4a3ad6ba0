import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { buy, byId, purchasePack, start, tap } from '@testing/screenDriver';

// What only a phone shows is checked here by the props that its native views are given.

test('notes do not scroll themselves, so that iOS lifts them over the keyboard', async () => {
  await start();
  await purchasePack();
  await tap('tab-discover', 'pool-row', 'token-buy');
  expect(
    ['ticket-thesis', 'ticket-invalidation'].map((id) => byId(id).props.scrollEnabled)
  ).toEqual([false, false]);
});

test('Android’s selection, which it paints as given, lets the text through', async () => {
  await start();
  await tap('pool-row', 'token-buy');
  expect(byId('ticket-amount').props.selectionColor.startsWith('rgba')).toBe(
    Platform.OS === 'android'
  );
});

test('a swipe across the token page is left to the chart', async () => {
  await start();
  await tap('pool-row');
  const swipes = screen.UNSAFE_root.findAll(
    ({ props }) => 'fullScreenSwipeEnabled' in props && props.screenId?.startsWith('Token')
  );
  expect(swipes[0].props.fullScreenSwipeEnabled).toBe(false);
});

test('a toast hangs from the top, where no keyboard reaches', async () => {
  await start();
  await tap('pool-row');
  await buy('100');
  const { top, bottom } = StyleSheet.flatten(byId('toast').props.style);
  expect([top < 10, bottom]).toEqual([true, undefined]);
});
