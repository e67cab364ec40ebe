import fc from 'fast-check';
import {updateSortedArray} from './updateSortedArray';

const compareItems = (left, right) => left.value - right.value;
const itemsArbitrary = fc.array(fc.record({value: fc.nat(30), isRemoved: fc.boolean()}), {
  size: 'medium',
  maxLength: 50,
});

test('gives the same order as sorting everything again', () => {
  fc.assert(
    fc.property(itemsArbitrary, itemsArbitrary, (items, addedItems) => {
      const sortedItems = [...items].sort(compareItems);
      const removedItems = new Set(items.filter(item => item.isRemoved));
      const expectedItems = [...items.filter(item => !item.isRemoved), ...addedItems].sort(
        compareItems,
      );

      expect(updateSortedArray(sortedItems, {removedItems, addedItems, compareItems})).toEqual(
        expectedItems,
      );
    }),
    {seed: 1},
  );
});
