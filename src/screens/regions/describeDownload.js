import compact from 'lodash/compact.js';
import { MB } from '../../../domain/units.js';

function describeProgress({ bytes, totalBytes, secondsLeft, night }, running, { t, format }) {
  const inMb = (value) => format.number(value / MB, totalBytes < 10 * MB ? 1 : 0);
  return [
    night && t('regions.nightMap'),
    t('regions.progress', { done: inMb(bytes), total: inMb(totalBytes) }),
    running && secondsLeft > 0 && t('regions.timeLeft', { time: format.duration(secondsLeft) }),
  ];
}

/** The line under a region's name: its progress, or its size and date, or its estimated size. */
export function describeDownload({ status, held, progress, required }, estimatedBytes, text) {
  const { t, format } = text;
  if (progress && status !== 'ready') {
    return compact(describeProgress(progress, status === 'downloading', text)).join(' · ');
  }
  if (held) return `${format.bytes(held.bytes)} · ${format.date(held.downloadedAt)}`;
  return t(required ? 'regions.aboutRequired' : 'regions.about', {
    size: format.bytes(estimatedBytes),
  });
}
