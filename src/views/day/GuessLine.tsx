import { useState } from 'react';
import { Grow } from '../../components/layout';
import { Row } from '../../components/Row';
import { Label, Muted } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectGuess } from '../../store/plan/selectors';
import { roadOf, siteAt } from '../../store/plan/route/spot';
import { roundMile } from '../../store/trail/way';
import { callSpot } from '../ahead/words';
import { sentence } from '../format';
import { WhereNowDialog } from '../plan/WhereNow';
import { useUnits } from '../useUnits';

const QUESTION = 'Where are you now?';

/** Where the plan puts the hiker, as the guess that it is, and the way to put it right. */
export function GuessLine() {
  const units = useUnits();
  const guess = useAppSelector(selectGuess);
  const [isAsking, setAsking] = useState(false);
  if (!guess) return null;
  const isAtOne = siteAt(guess) || roadOf(guess);
  const place = isAtOne
    ? `at ${callSpot(guess, units)}`
    : `near ${callSpot({ mile: roundMile(guess.mile) }, units)}`;
  const words = `The plan puts you ${place}`;
  return (
    <>
      <Row
        testID="plan-guess"
        aria-label={sentence(QUESTION, words)}
        onPress={() => setAsking(true)}
      >
        <Grow>
          <Muted>{words}</Muted>
        </Grow>
        <Label tone="accent">{QUESTION}</Label>
      </Row>
      {isAsking && <WhereNowDialog onClose={() => setAsking(false)} />}
    </>
  );
}
