/* global report */
// The part of Jest's API that the tests of src/lib use, for an engine on which Jest cannot run.
const tests = [];
const titles = [];
const isObject = (value) => typeof value === 'object' && value !== null;
const definedKeys = (value) => Object.keys(value).filter((key) => value[key] !== undefined);

function matches(actual, expected, partly) {
  if (!isObject(actual) || !isObject(expected)) return Object.is(actual, expected);
  if (actual instanceof Map || actual instanceof Set) return matches([...actual], [...expected], partly);
  if (actual instanceof Date) return +actual === +expected;
  if ((!partly || Array.isArray(expected)) && definedKeys(actual).length !== definedKeys(expected).length) return false;
  return Object.keys(expected).every((key) => matches(actual[key], expected[key], partly));
}

const textMatches = (text, expected) => (typeof expected === 'string' ? text.includes(expected) : expected.test(text));

const matchers = {
  toBe: Object.is,
  toEqual: (actual, expected) => matches(actual, expected, false),
  toMatchObject: (actual, expected) => matches(actual, expected, true),
  toBeCloseTo: (actual, expected, digits = 2) => Math.abs(actual - expected) < 10 ** -digits / 2,
  toBeLessThan: (actual, bound) => actual < bound,
  toBeLessThanOrEqual: (actual, bound) => actual <= bound,
  toBeGreaterThan: (actual, bound) => actual > bound,
  toBeGreaterThanOrEqual: (actual, bound) => actual >= bound,
  toBeNull: (actual) => actual === null,
  toBeUndefined: (actual) => actual === undefined,
  toBeDefined: (actual) => actual !== undefined,
  toHaveLength: (actual, length) => actual.length === length,
  toContain: (actual, item) => actual.includes(item),
  toMatch: textMatches,
  toThrow(run, expected = '') {
    try {
      run();
    } catch (error) {
      return typeof expected === 'function' ? error instanceof expected : textMatches(error.message, expected);
    }
    return false;
  },
};

function assertions(actual, wanted) {
  const assertion =
    (name) =>
    (...expected) => {
      if (matchers[name](actual, ...expected) === wanted) return;
      throw new Error(`expected ${JSON.stringify(actual)} ${wanted ? '' : 'not '}${name} ${JSON.stringify(expected)}`);
    };
  return Object.fromEntries(Object.keys(matchers).map((name) => [name, assertion(name)]));
}

function withEach(declare) {
  const each = (rows) => (title, body) =>
    rows.forEach((row, index) => declare(`${title} [${index}]`, () => body(...(Array.isArray(row) ? row : [row]))));
  return Object.assign(declare, { each });
}

const it = withEach((title, body) => tests.push({ title: [...titles, title].join(' › '), body }));
const describe = withEach((title, body) => {
  titles.push(title);
  body();
  titles.pop();
});
Object.assign(globalThis, {
  it,
  test: it,
  describe,
  expect: (actual) => ({ ...assertions(actual, true), not: assertions(actual, false) }),
});

export async function runTests() {
  for (const { title, body } of tests) {
    try {
      await body();
      report({ title });
    } catch (error) {
      report({ title, failure: String(error) });
    }
  }
}
