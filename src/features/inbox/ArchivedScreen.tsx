import Archive from 'lucide-react-native/icons/archive';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/routes';
import {EmptyState} from '../../shared/components/EmptyState';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {SelectionContext, useSelectionState} from './SelectionContext';
import {SelectionHeader} from './SelectionHeader';
import {ThreadList} from './ThreadList';

export function ArchivedScreen({navigation}: ScreenProps<'Archived'>) {
  const {t} = useTranslation();
  const selection = useSelectionState('archived');
  return (
    <SelectionContext value={selection}>
      <Screen
        header={
          selection.selectedIds.length > 0 ? (
            <SelectionHeader tab="all" />
          ) : (
            <ScreenHeader
              title={t('inbox.archived.title')}
              subtitle={t('inbox.archived.subtitle')}
              onBack={() => navigation.goBack()}
            />
          )
        }>
        <ThreadList
          folder="archived"
          tab="all"
          emptyState={
            <EmptyState
              icon={Archive}
              title={t('inbox.archived.emptyTitle')}
              message={t('inbox.archived.emptyMessage')}
            />
          }
        />
      </Screen>
    </SelectionContext>
  );
}
