import range from 'lodash/range';
import {
  appendItem,
  createListFromPages,
  createPagedList,
  findLastItem,
  getAllItems,
  getLastItems,
  PAGE_SIZE,
  truncateList,
  updateItems,
} from './pagedList';

test('appendItem starts a new page when the last one is full', () => {
  const list = appendItem(createPagedList(range(PAGE_SIZE)), 99);
  expect(list.pages[1]).toEqual([99]);
});

test('truncateList cuts across pages of unequal length', () => {
  const list = truncateList(createListFromPages([[1, 2], [], [3], [4, 5]]), 1);
  expect(getAllItems(list)).toEqual([1]);
});

test('updateItems keeps the reference of each unchanged page', () => {
  const list = createListFromPages([[1], [2]]);
  const updatedList = updateItems(list, (item) => (item === 2 ? 20 : item));
  expect(updatedList.pages[0]).toBe(list.pages[0]);
  expect(updatedList.pages[1]).toEqual([20]);
});

test('getLastItems reads across a page boundary', () => {
  expect(getLastItems(createListFromPages([[1, 2], [3]]), 2)).toEqual([2, 3]);
});

test('findLastItem returns the latest match', () => {
  expect(findLastItem(createListFromPages([[2, 4], [5]]), (item) => item % 2 === 0)).toBe(4);
});
