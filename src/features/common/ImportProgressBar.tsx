import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {ProgressBar} from '../../shared/components/ProgressBar';
import {useImportProgress} from './useImportProgress';

export function ImportProgressBar({style}: {style?: StyleProp<ViewStyle>}) {
  const {t} = useTranslation();
  const progress = useImportProgress(({importedCount, totalCount}) =>
    totalCount === 0 ? 0 : importedCount / totalCount,
  );
  return (
    <ProgressBar
      progress={progress}
      label={t('onboarding.import.title')}
      style={style}
    />
  );
}
