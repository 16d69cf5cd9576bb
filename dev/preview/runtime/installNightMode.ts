import {Appearance} from 'react-native';

/** Implements `Appearance.setColorScheme`, which react-native-web lacks. */
export function installNightMode(): void {
  Appearance.setColorScheme = scheme => {
    document.documentElement.style.colorScheme =
      scheme === 'unspecified' ? '' : scheme;
  };
}
