import type { ReactElement } from 'react';
import { Image, useWindowDimensions } from 'react-native';

import hoopIllustration from '../../../assets/images/hoop-illustration.png';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/screen/ScrollContent';

const MAX_ILLUSTRATION_SIZE = 290;
const MIN_ILLUSTRATION_SIZE = 96;
/** The header, the text and the footer. */
const RESERVED_HEIGHT = 440;

export function EmptyLibrary(): ReactElement {
  const size = Math.min(MAX_ILLUSTRATION_SIZE, useWindowDimensions().height - RESERVED_HEIGHT);
  return (
    <ScrollContent>
      <EmptyState
        illustration={
          size >= MIN_ILLUSTRATION_SIZE && (
            <Image
              aria-hidden
              source={hoopIllustration}
              resizeMode="contain"
              style={{ width: size, height: size }}
            />
          )
        }
        title="No designs yet — open an embroidery file to begin."
        description={'PES, DST, JEF, VP3, ZIP and more.\nNo account, no tracking.'}
      />
    </ScrollContent>
  );
}
