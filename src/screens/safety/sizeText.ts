import type { Wording } from '@/domain/wording';

export function sizeText({ t, format }: Wording, bytes: number): string {
  return bytes < 1e6
    ? t('restore.kilobytes', { size: format.count(Math.ceil(bytes / 1e3)) })
    : t('restore.megabytes', { size: format.count(Math.round(bytes / 1e6)) });
}
