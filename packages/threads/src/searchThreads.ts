import { memoizeByIdentity } from './memoizeByIdentity';
import {
  listThreadCharts,
  type ChartThread,
  type ThreadChart,
  type ThreadList,
} from './threadChart';

interface SearchEntry {
  thread: ChartThread;
  /** The normalized code without leading zeros. */
  unpaddedCode: string;
  /** The normalized code, name, brand and product line. */
  text: string;
}

const getSearchEntries = memoizeByIdentity((threads: readonly ChartThread[]) =>
  threads.map((thread): SearchEntry => {
    const { code, name, brand, productLine } = thread;
    return {
      thread,
      unpaddedCode: removeLeadingZeros(normalizeText(code)),
      text: normalizeText(`${code} ${name} ${brand} ${productLine}`),
    };
  }),
);

/**
 * The threads whose code, name, brand or product line contain every word of `query`, ignoring case
 * and accents. Exact codes come first, with leading zeros ignored; then threads whose code starts
 * with a word; then the rest, each group in chart order. A blank query returns every thread.
 */
export function searchThreads(charts: readonly ThreadList[], query: string): ChartThread[] {
  const words = splitQuery(query);
  if (words.length === 0) return charts.flatMap(({ threads }) => threads);

  const unpaddedWords = words.map(removeLeadingZeros);
  const exactCodeMatches: ChartThread[] = [];
  const codePrefixMatches: ChartThread[] = [];
  const otherMatches: ChartThread[] = [];
  for (const { threads } of charts) {
    for (const { thread, unpaddedCode, text } of getSearchEntries(threads)) {
      const hasEveryWord = words.every(
        (word, index) => text.includes(word) || unpaddedWords[index] === unpaddedCode,
      );
      if (!hasEveryWord) continue;
      if (unpaddedWords.includes(unpaddedCode)) exactCodeMatches.push(thread);
      else if (words.some((word) => text.startsWith(word))) codePrefixMatches.push(thread);
      else otherMatches.push(thread);
    }
  }
  return exactCodeMatches.concat(codePrefixMatches, otherMatches);
}

/** The charts whose brand or product line contain every word of `query`. Loads no chart. */
export function searchThreadCharts(query: string): ThreadChart[] {
  const words = splitQuery(query);
  return listThreadCharts().filter(({ brand, productLine }) => {
    const text = normalizeText(`${brand} ${productLine}`);
    return words.every((word) => text.includes(word));
  });
}

function splitQuery(query: string): string[] {
  return normalizeText(query).match(/\S+/g) ?? [];
}

/** Lower-cases, and removes accents, apostrophes (iOS types `’`) and the `#` of `#310`. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[à-ÿ]/g, (letter) => letter.normalize('NFD'))
    .replace(/[\u0300-\u036f'’#]/g, '');
}

function removeLeadingZeros(code: string): string {
  return code.replace(/^0+(?=.)/, '');
}
