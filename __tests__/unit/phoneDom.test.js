import { createDom } from '../../tools/phone/native/dom';

jest.mock('../../tools/phone/tree', () => ({}));
jest.mock('../../tools/phone/native/fabric', () => ({}));

function nodeOf(...children) {
  const node = { children, view: { isMounted: true } };
  node.view.node = node;
  children.forEach(child => (child.view.parent = node.view));
  return node;
}

test("the phone's host places one view against another as the DOM does", () => {
  const [leaf, second, gone] = [nodeOf(), nodeOf(), nodeOf()];
  const first = nodeOf(leaf);
  const root = nodeOf(first, second);
  gone.view.isMounted = false;
  const pairs = [
    [leaf, leaf],
    [leaf, gone],
    [second, leaf],
    [leaf, second],
    [leaf, root],
    [first, leaf],
    [1, root],
  ];
  const { compareDocumentPosition } = createDom({ root });
  expect(pairs.map(pair => compareDocumentPosition(...pair))).toEqual([0, 1, 2, 4, 10, 20, 20]);
});
