import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { Outcome } from '@/domain/records';
import type { Tone } from '@/theme';
import type { Glyph } from '../components/Icon';

export const OUTCOME_LOOK: Record<Outcome, { icon: Glyph; tone: Tone }> = {
  consider: { icon: CircleCheck, tone: 'good' },
  pause: { icon: CirclePause, tone: 'caution' },
  missing: { icon: CircleQuestionMark, tone: 'brand' },
};
