import {useTranslation} from 'react-i18next';
import {getSnippet} from '../../domain/text/getSnippet';
import {AppText} from '../../shared/components/AppText';

export function DraftPreview({draft}: {draft: string}) {
  const {t} = useTranslation();
  return (
    <AppText variant="bodySmall" tone="neutral" align="left" numberOfLines={1}>
      <AppText variant="label" tone="primary">
        {t('inbox.row.draftPrefix')}
      </AppText>{' '}
      {getSnippet(draft, [])}
    </AppText>
  );
}
