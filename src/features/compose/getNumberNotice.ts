import {PhoneNumber} from 'react-native-phone-input';
import {getAddressKind} from '../../domain/address/getAddressKind';
import {i18n} from '../../shared/i18n/i18n';

interface NumberNotice {
  text: string;
  isWarning: boolean;
}

/** Returns what to know before texting `normalizedAddress`, or null for an ordinary domestic number. */
export function getNumberNotice(
  normalizedAddress: string,
  regionCode: string,
): NumberNotice | null {
  if (getAddressKind(normalizedAddress) === 'shortCode') {
    return {text: i18n.t('compose.number.shortCode'), isWarning: false};
  }
  if (!PhoneNumber.isValidNumber(normalizedAddress, regionCode.toUpperCase())) {
    return {text: i18n.t('compose.number.unrecognized'), isWarning: true};
  }
  const country = PhoneNumber.getCountryDataByCode(
    PhoneNumber.getCountryCodeOfNumber(normalizedAddress),
  );
  const homeCountry = PhoneNumber.getCountryDataByCode(
    regionCode.toLowerCase(),
  );
  if (!country || country.dialCode === homeCountry?.dialCode) {
    return null;
  }
  return {
    text: i18n.t('compose.number.international', {country: country.name}),
    isWarning: false,
  };
}
