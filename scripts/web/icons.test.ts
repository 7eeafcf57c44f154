import { mdiCellphoneArrowDown } from '@mdi/js';
import { expect, test } from 'vitest';
import { iconSprite } from './icons';

test('the sprite has each icon that the source names, once, and no other', () => {
  const sprite = iconSprite(`
    <Icon name="cellphone-arrow-down" className="flex-1" tone={done ? 'numeric-1-box' : 'check'} />
    const home = { icon: 'check' };`);
  expect(sprite.match(/(?<=id="icon-)[^"]+/g)).toEqual(['cellphone-arrow-down', 'check', 'numeric-1-box']);
  expect(sprite).toContain(mdiCellphoneArrowDown);
});
