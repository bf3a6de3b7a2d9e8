import { debriefHeadline, findingAdvice, findingSentence } from '../debriefWording';

const finding = (causes, fasterLapNumber = null) => ({
  corner: 4,
  lossMs: 183,
  causes,
  fasterLapNumber,
});
const EARLY = { kind: 'brakesEarlier', distanceM: 6 };
const SLOW_APEX = { kind: 'slowerApex', speedKmh: 3.2 };

describe('a finding', () => {
  it('names the corner, the loss and its causes in one sentence', () => {
    expect(findingSentence(finding([EARLY, SLOW_APEX]), 'kmh')).toBe(
      'Turn 4, 0.18 s: you brake 6 m earlier and are 3 km/h slower at the apex.',
    );
  });

  it('gives speeds in the reader’s unit', () => {
    expect(findingAdvice(finding([SLOW_APEX]), 'mph')).toBe('You are 2 mph slower at the apex.');
  });

  it('says "are" once for two speeds', () => {
    expect(findingAdvice(finding([SLOW_APEX, { kind: 'slowerExit', speedKmh: 5 }]), 'kmh')).toBe(
      'You are 3 km/h slower at the apex and up to 5 km/h slower on the exit.',
    );
  });

  it('names the driver’s own lap that was faster', () => {
    expect(findingAdvice(finding([EARLY], 7), 'kmh')).toBe('You brake 6 m earlier than on lap 7.');
  });

  it('says so when no cause stands out', () => {
    expect(findingAdvice(finding([]), 'kmh')).toBe(
      'You take longer here, with no one clear cause.',
    );
  });
});

describe('the headline', () => {
  it('celebrates a personal best', () => {
    expect(debriefHeadline({ personalBest: true, gapMs: 0, findings: [finding([])] })).toMatch(
      /^A personal best!/,
    );
  });

  it('says when there is nothing to gain', () => {
    expect(debriefHeadline({ personalBest: false, gapMs: 10, findings: [] })).toMatch(
      /^Nothing to gain/,
    );
  });

  it('owns up to a gap that no single corner explains', () => {
    expect(debriefHeadline({ personalBest: false, gapMs: 310, findings: [] })).toBe(
      'No corner stands out. The 0.31 s to the reference is spread round the lap.',
    );
  });
});
