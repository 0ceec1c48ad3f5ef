import { useMemo } from 'react';
import { Block, Caption, Heading } from '../../components/layout';
import { openedWithin, stretchesOf } from '../../store/downloads/segment';
import { useAppSelector } from '../../store/hooks';
import { inOrderFrom } from '../../store/trail/miles';
import { useUnits } from '../useUnits';
import { SegmentRow } from './SegmentRow';

export function SegmentList() {
  const segments = useAppSelector(state => state.segments.items);
  const { origin } = useUnits();
  const now = useAppSelector(state => state.session.now);
  const stretches = useMemo(() => stretchesOf(openedWithin(segments, now)), [segments, now]);
  return (
    <>
      <Block>
        <Heading>Offline segments</Heading>
        <Caption>Open a shelter with signal to save the next 100 miles.</Caption>
      </Block>
      {inOrderFrom(origin, stretches).map(stretch => (
        <SegmentRow key={stretch.fromMile} stretch={stretch} />
      ))}
    </>
  );
}
