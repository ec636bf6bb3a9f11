const NO_BREAK_SPACE = "\u00a0";
const NARROW_NO_BREAK_SPACE = "\u202f";

/** Shown in place of a figure that does not exist yet. */
export const NO_VALUE = "–";

export interface Formatter {
  decimalSeparator: string;
  formatInteger(value: number): string;
  /** Without a currency sign: "15" or "7.50". */
  formatCents(cents: number): string;
  /** "€15" or "€22.50". */
  formatEuros(cents: number): string;
  /** `amount` is in major units of `currency`. */
  formatPrice(amount: number, currency: string): string;
  /** `ratio` is from 0 to 1. */
  formatPercent(ratio: number): string;
  /** A measured time, with one decimal: "5.0 s". */
  formatSeconds(durationMs: number): string;
  /** A time limit: "20 s". */
  formatWholeSeconds(durationMs: number): string;
  formatDate(date: Date): string;
}

export function createFormatter(language: string): Formatter {
  function createNumberFormat(options: Intl.NumberFormatOptions): (value: number) => string {
    const numberFormat = new Intl.NumberFormat(language, options);
    // League Spartan has no glyph for U+202F, the French group separator.
    return (value) => numberFormat.format(value).replaceAll(NARROW_NO_BREAK_SPACE, NO_BREAK_SPACE);
  }

  function createFixedFormat(
    fractionDigits: number,
    options?: Intl.NumberFormatOptions,
  ): (value: number) => string {
    return createNumberFormat({
      ...options,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  }

  function createCentsFormat(options?: Intl.NumberFormatOptions): (cents: number) => string {
    const formatWhole = createFixedFormat(0, options);
    const formatFractional = createFixedFormat(2, options);
    return (cents) =>
      cents % 100 === 0 ? formatWhole(cents / 100) : formatFractional(cents / 100);
  }

  const formatInteger = createFixedFormat(0);
  const formatTenths = createFixedFormat(1);

  return {
    // Hermes on iOS has no NumberFormat.formatToParts.
    decimalSeparator: formatTenths(0).replaceAll("0", ""),
    formatInteger,
    formatCents: createCentsFormat(),
    formatEuros: createCentsFormat({ style: "currency", currency: "EUR" }),
    formatPrice: (amount, currency) => createNumberFormat({ style: "currency", currency })(amount),
    formatPercent: createFixedFormat(0, { style: "percent" }),
    formatSeconds: (durationMs) => `${formatTenths(durationMs / 1000)}${NO_BREAK_SPACE}s`,
    formatWholeSeconds: (durationMs) => `${formatInteger(durationMs / 1000)}${NO_BREAK_SPACE}s`,
    formatDate: (date) =>
      date.toLocaleDateString(language, { day: "numeric", month: "long", year: "numeric" }),
  };
}
