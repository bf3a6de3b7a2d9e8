import { aLap, aSession } from '../../../../test/builders';
import { cardHeadline, referenceProblem, referenceWording } from '../cardWording';

const againstOwnLaps = { debrief: { personalBest: true, gapMs: 0, findings: [] }, possibleLap: {} };

it('doesn’t call a single lap flawless', () => {
  const insights = { ...againstOwnLaps, possibleLap: null };

  expect(cardHeadline({ referenceUse: 'personalBest', insights, findings: [] })).toBe(
    'A personal best! There is no other lap to compare it with.',
  );
});

it('claims no personal best when the reference is only missing', () => {
  const debrief = { referenceUse: 'notOnPhone', insights: againstOwnLaps, findings: [{}] };

  expect(cardHeadline(debrief)).toBe('Your other laps show where there is time to gain.');
  expect(referenceProblem(debrief)).toMatch(/^The reference isn’t on this phone yet/);
});

it('names a reference from the same session by its lap number', () => {
  const session = aSession();
  const lap = aLap({ sessionId: session.id, timeMs: 52_500 });
  const reference = { session, lap: aLap({ number: 4, timeMs: 52_310 }) };

  expect(referenceWording({ lap, reference })).toEqual({
    gap: '+0.190 to your best',
    origin: 'Reference 52.310\nLap 4',
  });
});
