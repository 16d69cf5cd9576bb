import {render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {i18n} from '../../i18n/i18n';

export function renderComponent(element) {
  return render(<I18nextProvider i18n={i18n}>{element}</I18nextProvider>);
}
