import { createQueryClient } from './queryClient';
import { createQueryKey } from './queryKeys';
import {
  createQuerySnapshot,
  MAX_SNAPSHOT_LENGTH,
  MAX_SNAPSHOT_PAGE_COUNT,
  MAX_SNAPSHOT_QUERY_COUNT,
  restoreQuerySnapshot,
} from './querySnapshot';
import type { QueryClient } from '@tanstack/react-query';

const HOME_KEY = createQueryKey('home', ['transactions']);
const createSearchKey = (index: number) =>
  createQueryKey('search', ['transactions'], { index });

function copyThroughSnapshot(source: QueryClient): QueryClient {
  const target = createQueryClient();
  restoreQuerySnapshot(target, createQuerySnapshot(source));
  return target;
}

test('restores data with its original time, marked stale', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(HOME_KEY, { cash: '10.00' }, { updatedAt: 1234 });

  expect(
    copyThroughSnapshot(queryClient).getQueryState(HOME_KEY),
  ).toMatchObject({
    data: { cash: '10.00' },
    dataUpdatedAt: 1234,
    isInvalidated: true,
  });
});

test('keeps only the first pages of a long list', () => {
  const queryClient = createQueryClient();
  const pages = Array.from({ length: 50 }, (_, index) => index);
  queryClient.setQueryData(HOME_KEY, { pages, pageParams: pages });

  const expectedPages = pages.slice(0, MAX_SNAPSHOT_PAGE_COUNT);
  expect(copyThroughSnapshot(queryClient).getQueryData(HOME_KEY)).toEqual({
    pages: expectedPages,
    pageParams: expectedPages,
  });
});

test("evicts the oldest searches before a screen's main data", () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(HOME_KEY, 'home', { updatedAt: 1 });
  for (let index = 1; index <= MAX_SNAPSHOT_QUERY_COUNT; index++) {
    queryClient.setQueryData(createSearchKey(index), 'rows', {
      updatedAt: 10 + index,
    });
  }

  const restoredClient = copyThroughSnapshot(queryClient);

  expect(restoredClient.getQueryData(HOME_KEY)).toBe('home');
  expect(restoredClient.getQueryData(createSearchKey(1))).toBeUndefined();
  expect(restoredClient.getQueryData(createSearchKey(2))).toBe('rows');
});

test('skips an oversized query and keeps the others', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(HOME_KEY, 'x'.repeat(MAX_SNAPSHOT_LENGTH));
  queryClient.setQueryData(createSearchKey(1), 'rows');

  const restoredClient = copyThroughSnapshot(queryClient);

  expect(restoredClient.getQueryData(HOME_KEY)).toBeUndefined();
  expect(restoredClient.getQueryData(createSearchKey(1))).toBe('rows');
});

test.each(['"', '帳'])(
  'stays under 2 MB in storage when filled with %s',
  character => {
    const queryClient = createQueryClient();
    for (let index = 0; index < MAX_SNAPSHOT_QUERY_COUNT; index++) {
      queryClient.setQueryData(
        createSearchKey(index),
        character.repeat(20_000),
      );
    }

    const storedValue = JSON.stringify(
      JSON.stringify(createQuerySnapshot(queryClient)),
    );

    expect(new Blob([storedValue]).size).toBeLessThan(2_000_000);
  },
);
