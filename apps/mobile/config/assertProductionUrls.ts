const URL_VARIABLE_NAMES = ['EXPO_PUBLIC_RATE_URL', 'EXPO_PUBLIC_FEEDBACK_URL'];

/** Stops an EAS production build whose Rate or Feedback link would lead nowhere. */
export function assertProductionUrls(environment: Record<string, string | undefined>): void {
  if (environment.EAS_BUILD_PROFILE !== 'production') return;
  const invalidNames = URL_VARIABLE_NAMES.filter((name) => !URL.canParse(environment[name] ?? ''));
  if (invalidNames.length > 0) {
    throw new Error(
      `The production profile needs an absolute URL in ${invalidNames.join(' and ')}.`,
    );
  }
}
