import { createToasts } from '@/stores/toasts';

test('a toast replaces one that was seen, and not one that was held back', () => {
  const toasts = createToasts();
  const title = () => toasts.store.getState().toast?.title;
  toasts.show({ title: 'Starred' });
  toasts.show({ title: 'Sold' });
  toasts.next();
  expect(title()).toBeUndefined();

  const release = toasts.hold();
  toasts.show({ title: 'Your stop sold' });
  toasts.show({ title: 'Bought' });
  release();
  expect([title(), (toasts.next(), title()), (toasts.next(), title())]).toEqual([
    'Bought',
    'Your stop sold',
    undefined,
  ]);
});
