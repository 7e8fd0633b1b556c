import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetSeriesQuery } from '../../../services/api';
import { PlaceholderScreen } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { NewSeriesForm } from '../components/editor/NewSeriesForm';
import { SeriesForm } from '../components/editor/SeriesForm';

type Props = ScreenProps<'AssignmentEditor'>;

export function AssignmentEditorScreen(props: Props): ReactElement {
  const { seriesId } = props.route.params;
  return seriesId ? (
    <SeriesEditor seriesId={seriesId} navigation={props.navigation} />
  ) : (
    <NewSeriesForm {...props} />
  );
}

function SeriesEditor({
  seriesId,
  navigation,
}: Pick<Props, 'navigation'> & { seriesId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useGetSeriesQuery({ seriesId });

  // Also closes the detail screen, because the change may have replaced its assignment.
  const closeEditor = useCallback(() => {
    const { routes, index } = navigation.getState();
    navigation.pop(routes[index - 1]?.name === 'AssignmentDetail' ? 2 : 1);
  }, [navigation]);

  return query.currentData ? (
    <SeriesForm series={query.currentData} onDone={closeEditor} />
  ) : (
    <PlaceholderScreen title={t('assignments.editSeries')} query={query} />
  );
}
