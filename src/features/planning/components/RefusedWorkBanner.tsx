import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListRefusedWorkQuery } from '../../../services/api';
import { Banner } from '../../../shared/components';

function RefusedWorkBannerView(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useListRefusedWorkQuery().currentData?.items.length ?? 0;
  return count === 0 ? null : (
    <Banner
      tone="warning"
      icon="clipboard-alert-outline"
      text={t('worklist.review.banner', { count })}
      onPress={() => navigation.navigate('RefusedWork')}
    />
  );
}

export const RefusedWorkBanner = memo(RefusedWorkBannerView);
