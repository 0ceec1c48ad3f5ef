import type { ComponentProps } from 'react';
import { Inset } from '../../components/layout';
import { Credits } from '../forecast/Credits';

/** The foot of a list of places. */
export const ListCredits = (props: ComponentProps<typeof Credits>) => (
  <Inset>
    <Credits {...props} />
  </Inset>
);
