/**
 * Sorted keys as a tree of letters. A node is the span of the keys that share
 * `depth` letters. Branches grow when they are first walked, so the tree costs
 * nothing to build, and a keystroke reuses the ones before it.
 */
export const createKeyTree = (keys, from = 0, to = keys.length, depth = 0) => ({
  keys,
  from,
  to,
  depth,
  letter: keys[from]?.[depth - 1],
  branches: null
});

/** Where the keys that have the same letter at `depth` as `keys[from]` end. */
const endOfLetter = ({ keys, to, depth }, from) => {
  const letter = keys[from][depth];
  if (keys[to - 1][depth] === letter) return to;
  while (from < to) {
    const middle = (from + to) >>> 1;
    if (keys[middle][depth] === letter) from = middle + 1;
    else to = middle;
  }
  return from;
};

const grow = node => {
  node.branches = Object.create(null);
  for (let from = node.from, to; from < node.to; from = to) {
    to = endOfLetter(node, from);
    const branch = createKeyTree(node.keys, from, to, node.depth + 1);
    if (branch.letter) node.branches[branch.letter] = branch;
  }
  return node.branches;
};

export const branchesOf = node => node.branches ?? grow(node);

/** The node that `letters` lead to, if any key goes on with them. */
export const descend = (node, letters) => {
  for (let at = 0; node && at < letters.length; at++) {
    node = branchesOf(node)[letters[at]];
  }
  return node;
};

export const spansOf = (tree, prefix) => {
  const node = descend(tree, prefix);
  return node ? [node] : [];
};
