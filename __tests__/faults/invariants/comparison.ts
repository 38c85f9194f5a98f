/** Returns the names of the fields of `expected` that have another value in `actual`. */
export function findDifferentFields(actual, expected) {
  return Object.keys(expected).filter(
    name => !isEqualJson(actual[name], expected[name]),
  );
}

export function isEqualJson(first, second) {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
