import * as StatusBadgeModule from '@/components/StatusBadge';

import { buildItem } from '../builders';
import { renderApp } from '../renderApp';
import { press } from '../userActions';

it('re-renders only the row whose use is logged', async () => {
  // Every render of a row renders its badge once.
  const renderBadge = jest.spyOn(StatusBadgeModule, 'StatusBadge');
  const coat = buildItem({ name: 'Coat', trackingMode: 'use', status: 'idle' });
  const others = ['Bike', 'Sofa'].map((name) => buildItem({ name, trackingMode: 'use' }));
  await renderApp({ records: [coat, ...others] });
  renderBadge.mockClear();

  await press('Log a use of Coat');

  expect(renderBadge.mock.calls.map(([props]) => props.status)).toEqual(['idle']);
});
