import {FINANCIAL_BRANDS} from './financialBrands';
import {SERVICE_BRANDS} from './serviceBrands';

/** The domains that each brand owns, by the brand's name. */
export type BrandDirectory = Record<string, readonly string[]>;

/** Brands that scams often imitate. */
export const BRANDS: BrandDirectory = {...FINANCIAL_BRANDS, ...SERVICE_BRANDS};

/** Brand names that are also ordinary words, people or places, in lower case. */
export const AMBIGUOUS_BRAND_NAMES = new Set([
  'apple',
  'chase',
  'chime',
  'cra',
  'ee',
  'globe',
  'halifax',
  'hermes',
  'huntington',
  'ing',
  'kraken',
  'maya',
  'nab',
  'nationwide',
  'rogers',
  'smart',
  'starling',
  'three',
  'ups',
  'visa',
  'yodel',
]);
