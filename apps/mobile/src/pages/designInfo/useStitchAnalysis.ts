import { analyzeStitches, type StitchAnalysis, type StitchPattern } from '@tambour/pattern';
import { useEffect, useState } from 'react';

/** Long enough for the busy state to reach the screen before the analysis blocks the thread. */
const ANALYSIS_DELAY_MS = 100;

/** Keeps a result while its design is open, so that it is still there after "Show on design". */
const analysisCache = new WeakMap<StitchPattern, StitchAnalysis>();

interface StitchAnalysisState {
  /** Null until `startAnalysis` has finished. */
  analysis: StitchAnalysis | null;
  isAnalyzing: boolean;
  startAnalysis(): void;
}

export function useStitchAnalysis(pattern: StitchPattern): StitchAnalysisState {
  const [analysis, setAnalysis] = useState(analysisCache.get(pattern) ?? null);
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (!isRequested) return;
    const timer = setTimeout(() => {
      const result = analyzeStitches(pattern);
      analysisCache.set(pattern, result);
      setAnalysis(result);
    }, ANALYSIS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isRequested, pattern]);

  return {
    analysis,
    isAnalyzing: isRequested && analysis === null,
    startAnalysis: () => setIsRequested(true),
  };
}
