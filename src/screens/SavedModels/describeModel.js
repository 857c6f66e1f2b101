import { formatByteSize, formatDate, joinDetails } from '../../i18n/format';

/** Returns a summary such as "Imported 8 Jan 2027 · 9.4 MB". */
export function describeModel(t, { source, createdAt, byteSize }) {
  return joinDetails([
    t(`savedModels.sources.${source}`, { date: formatDate(createdAt) }),
    formatByteSize(byteSize),
  ]);
}
