import { expect, test } from 'vitest';
import type { World } from './world';

export function positionContract(world: World) {
  test('a withdrawn position is gone at once, and withdrawing again is no fault', async () => {
    const { owner, pilot, projectId } = await world.startJob();
    const seen = async () => (await owner.api.listPositions({ projectId })).locations;
    await pilot.api.sendPosition({ projectId, body: { lat: 36, lng: 127, accuracyM: 5 } });
    expect(await seen()).toMatchObject([{ userId: pilot.id }]);
    await pilot.api.withdrawPosition({ projectId });
    await pilot.api.withdrawPosition({ projectId });
    expect(await seen()).toEqual([]);
  });
}
