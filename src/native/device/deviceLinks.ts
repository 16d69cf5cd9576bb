import {Linking} from 'react-native';
import type {LinkAdapter} from '../adapters';

export const deviceLinks: LinkAdapter = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
