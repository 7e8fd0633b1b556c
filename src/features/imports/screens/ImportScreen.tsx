import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormFooter,
  Screen,
  ScreenHeader,
  ScrollContent,
  Stepper,
} from '../../../shared/components';
import { useAndroidBack } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { CheckStep } from '../components/CheckStep';
import { FileStep } from '../components/FileStep';
import { ImportResult } from '../components/ImportResult';
import { TemplateStep } from '../components/TemplateStep';
import { useImportFlow } from '../hooks/useImportFlow';

const STEPS = ['template', 'file', 'check', 'result'] as const;

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const flow = useImportFlow();
  const { state } = flow;
  useAndroidBack(['file', 'check'].includes(state.step) && !flow.isConfirming, flow.restart);
  return (
    <Screen>
      <ScreenHeader title={t('imports.title')} leading="close">
        <Stepper
          steps={STEPS.map(step => t(`imports.steps.${step}`))}
          currentIndex={STEPS.indexOf(state.step)}
        />
      </ScreenHeader>
      {state.step === 'template' && <TemplateStep flow={flow} />}
      {state.step === 'file' && (
        <FileStep flow={flow} upload={state.upload} failure={state.failure} />
      )}
      {state.step === 'check' && (
        <CheckStep flow={flow} upload={state.upload} job={state.job} failure={state.failure} />
      )}
      {state.step === 'result' && (
        <>
          <ScrollContent>
            <ImportResult job={state.job} />
          </ScrollContent>
          <FormFooter>
            <Button variant="secondary" label={t('imports.another')} onPress={flow.restart} />
            <Button
              label={t('imports.viewRelations')}
              onPress={() => navigation.popTo('AdminHome', { screen: 'Relations' })}
              stretch
            />
          </FormFooter>
        </>
      )}
    </Screen>
  );
}
