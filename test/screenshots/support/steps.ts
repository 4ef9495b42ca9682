import { press } from '../../e2e/support/userActions';

/** Steps that press the buttons whose labels have the translation `keys`, in order. */
export function createPressSteps(...keys) {
  return async ({ page, t }) => {
    for (const key of keys) await press(page, t(key));
  };
}
