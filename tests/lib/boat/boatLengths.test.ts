import { lengthText, readBoatLength } from '../../../src/lib/boat/boatLengths';

it.each(['1.8', '1,8', ' 1,80 '])('reads "%s" as a draft', (typed) => {
  expect(readBoatLength('draftM', typed, 'm')).toEqual({ draftM: 1.8 });
});

it.each(['0', '-1', '26', '1,2,3', '1e1', ',', '6ft'])('refuses "%s" as a draft', (typed) => {
  expect(readBoatLength('draftM', typed, 'm')).toBeNull();
});

it('keeps feet as metres, and shows them as typed', () => {
  expect(readBoatLength('draftM', '6', 'ft')?.draftM).toBeCloseTo(1.8288, 6);
  expect(lengthText(1.8288, 'ft')).toBe('6');
});

it('lets the draft be unknown, but not the margin', () => {
  expect(readBoatLength('draftM', '', 'm')).toEqual({ draftM: null });
  expect(readBoatLength('marginM', '', 'm')).toBeNull();
  expect(readBoatLength('marginM', '0', 'm')).toEqual({ marginM: 0 });
});
