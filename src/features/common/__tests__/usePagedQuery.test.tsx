import {renderHook} from '@testing-library/react-native';
import {QueryClientProvider} from '@tanstack/react-query';
import {performAction} from '../../../../dev/testing/renderApp';
import {createPage, PAGE_SIZE} from '../../../database/paging';
import {createQueryClient} from '../createQueryClient';
import {usePagedQuery} from '../usePagedQuery';

const PAGE_COUNT = 20;
const ITEM_COUNT = PAGE_COUNT * PAGE_SIZE;
const MIDDLE_INDEX = ITEM_COUNT / 2;

/** Loads the first page of a list of ascending numbers. */
async function renderList() {
  const queryClient = createQueryClient({logError: jest.fn()});
  let numbers = Array.from({length: ITEM_COUNT}, (_, index) => index);
  const fetchPage = jest.fn(async cursor =>
    createPage(
      numbers.filter(number => number > (cursor ?? -1)).slice(0, PAGE_SIZE + 1),
      number => number,
    ),
  );
  const {result} = renderHook(() => usePagedQuery(['numbers'], fetchPage), {
    wrapper: ({children}) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  const scrollTo = index =>
    performAction(() => result.current.setVisibleIndex(index));

  await scrollTo(0);

  return {
    result,
    queryClient,
    fetchPage,
    scrollTo,
    getItems: () => result.current.items,
    getNumbers: () => numbers,
    deleteNumber(deletedNumber) {
      numbers = numbers.filter(number => number !== deletedNumber);
      return performAction(() => queryClient.invalidateQueries());
    },
  };
}

/** Loads every page, and stops at `MIDDLE_INDEX`. */
async function renderScrolledList() {
  const list = await renderList();
  while (list.result.current.hasNextPage) {
    await performAction(list.result.current.loadNextPage);
  }
  await list.scrollTo(MIDDLE_INDEX);
  list.fetchPage.mockClear();
  return list;
}

test('the next page loads when a change interrupts its fetch', async () => {
  const list = await renderList();
  await performAction(() => {
    list.result.current.loadNextPage();
    return list.queryClient.invalidateQueries();
  });
  expect(list.getItems()).toHaveLength(2 * PAGE_SIZE);
});

test('the next page loads when it is requested during a refetch', async () => {
  const list = await renderList();
  await performAction(() => {
    void list.queryClient.invalidateQueries();
    list.result.current.loadNextPage();
  });
  expect(list.getItems()).toHaveLength(2 * PAGE_SIZE);
});

test('a change reads three pages, however many are loaded', async () => {
  const list = await renderScrolledList();
  await list.deleteNumber(MIDDLE_INDEX);
  expect(list.fetchPage).toHaveBeenCalledTimes(3);
});

test('a change in the visible page shows at once', async () => {
  const list = await renderScrolledList();
  await list.deleteNumber(MIDDLE_INDEX);
  expect(list.getItems()).not.toContain(MIDDLE_INDEX);
});

test('a change in a distant page shows on reaching it', async () => {
  const list = await renderScrolledList();
  await list.deleteNumber(0);
  await list.scrollTo(0);
  expect(list.getItems()[0]).toBe(1);
});

test('scrolling through the list after a change skips and repeats no item', async () => {
  const list = await renderScrolledList();
  await list.deleteNumber(MIDDLE_INDEX);
  for (let index = 0; index < ITEM_COUNT; index += PAGE_SIZE) {
    await list.scrollTo(index);
  }
  expect(list.getItems()).toEqual(list.getNumbers());
});

test('scrolling without a change reads nothing', async () => {
  const list = await renderScrolledList();
  await list.scrollTo(0);
  expect(list.fetchPage).not.toHaveBeenCalled();
});
