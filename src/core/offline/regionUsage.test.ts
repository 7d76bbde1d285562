import { planBoxDownload } from './downloadPlan';
import type { PackStatus } from './offlineRegion';
import { createUsageCalculator } from './regionUsage';

const PLAN = planBoxDownload([6.8, 45.85, 6.98, 45.98], 'outdoors', 'cycling');
const COMPLETE: PackStatus = { isComplete: true, tileCount: 1, tileBytes: 500, styleBytes: 100 };

test('measures progress as stored tiles over planned tiles', () => {
  const status = { ...COMPLETE, isComplete: false, tileCount: PLAN.tileCount / 4 };
  expect(createUsageCalculator(PLAN)([status]).progress).toBe(0.25);
});

test('stays below 100% while other resources may be missing', () => {
  const status = { ...COMPLETE, isComplete: false, tileCount: PLAN.tileCount };
  expect(createUsageCalculator(PLAN)([status]).progress).toBe(0.99);
});

test('counts the style and the tiles that packs share once', () => {
  const overlappingPlan = { ...PLAN, packAreas: [...PLAN.packAreas, ...PLAN.packAreas] };
  expect(createUsageCalculator(overlappingPlan)([COMPLETE, COMPLETE]).sizeBytes).toBe(600);
});
