export interface LocalizationService {
  /** ISO 639 codes in the user's order of preference. They can change while the app is inactive. */
  getSystemLanguages(): string[];
}
