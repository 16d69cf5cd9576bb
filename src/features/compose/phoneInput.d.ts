import type {CountriesListItem} from 'react-native-phone-input';

// The package exports `PhoneNumber`, but its typings omit it.
declare module 'react-native-phone-input' {
  export const PhoneNumber: {
    isValidNumber(number: string, iso2: string): boolean;
    getCountryCodeOfNumber(number: string): string;
    getCountryDataByCode(iso2: string): CountriesListItem | undefined;
  };
}
