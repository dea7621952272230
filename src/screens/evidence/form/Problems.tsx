import type { ReactNode } from 'react';
import { LIMITS } from '@/domain/records/limits';
import type { Wording } from '@/domain/wording';
import { cleanText } from '@/helper/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import type { IntakeProblem } from '@/store/evidence/intake';
import { Notice } from '../../components/Notice';

function textOf(problem: IntakeProblem, { t }: Wording): string {
  if (problem.type !== 'file') {
    return t(`evidence.problem.${problem.type}`);
  }
  return t(`evidence.leftOut.${problem.reason}`, {
    name: cleanText(problem.name) || t('evidence.unnamed'),
    megabytes: LIMITS.fileBytes / 1e6,
    millions: LIMITS.imagePixels / 1e6,
    most: LIMITS.entryFiles,
  });
}

/** Why the last photo, or some of the chosen files, did not come in. */
export function Problems({
  problems,
}: {
  problems: IntakeProblem[];
}): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { shell } = useServices();
  const toast = useToast();
  const attempt = useAttempt(() => toast(t('evidence.noSettings'), 'error'));
  const text = problems.map(problem => textOf(problem, wording)).join('\n\n');
  useAnnouncement(text);

  const settings = {
    label: t('common.openSettings'),
    onPress: () => attempt(() => shell.openSettings()),
  };
  const blocked = problems.some(one => one.type === 'refused' && one.permanent);
  return (
    !!text && (
      <Notice tone="caution" text={text} actions={blocked ? [settings] : []} />
    )
  );
}
