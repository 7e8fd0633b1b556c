import type { AppPage } from '../support/AppPage';
import { captureScreen, captureStates, DEMO_OWNER, test } from '../support/screenshots';

/** Matches a translated text whatever its interpolated values are; "over" does not match "overdue". */
function matchText(text: string): RegExp {
  return new RegExp(`${text.replace(/[()]/g, '\\$&').replace(/\d+/g, '.+')}(?!\\w)`);
}

/** The demo company's next week holds an absence and an over-capacity day. */
async function openNextWeek(app: AppPage): Promise<void> {
  await app.signIn(DEMO_OWNER);
  await app.pressButton(app.t('planning.next.week'));
  await app.getControl('button', /Bakkerij Van Loon/).waitFor();
}

function openDayMenu(app: AppPage): Promise<void> {
  return app.pressButton(matchText(app.t('planning.day.menu', { date: '0' })));
}

test('planning views', async ({ app }) => {
  const { t } = app;
  await captureStates(app, 'planning-week', /^\/assignments$/, () => app.signIn(DEMO_OWNER));
  await app.pressButton(t('planning.next.week'));
  await app.pressButton(matchText(t('planning.over', { time: '0' })));
  await captureScreen(app, 'planning-over-capacity');
  for (const unit of ['day', 'month', 'year'] as const) {
    await app.chooseOption(t(`common.${unit}`));
    await captureScreen(app, `planning-${unit}`);
  }
  await app.pressButton(t('planning.goTo'));
  await captureScreen(app, 'planning-go-to');
  await app.pressButton(t('planning.goToWeek'));
  await captureScreen(app, 'planning-go-to-week');
});

test('rescheduling and route order', async ({ app }) => {
  const { t } = app;
  await openNextWeek(app);
  await openDayMenu(app);
  await captureScreen(app, 'planning-day-menu');
  await app.pressButton(matchText(t('planning.day.move', { count: 0 })));
  await app.chooseOption(matchText(t('planning.move.spread', { week: 0 })));
  await captureScreen(app, 'planning-move');
  await app.pressButton(t('common.cancel'));
  await openDayMenu(app);
  await app.pressButton(t('planning.selection.start'));
  await app.getControl('checkbox', /Bakkerij Van Loon/).click();
  await captureScreen(app, 'planning-selection');
  await app.pressButton(t('planning.selection.stop'));
  await openDayMenu(app);
  await captureStates(app, 'planning-route', /^\/assignments$/, () =>
    app.pressButton(t('planning.route.open')),
  );
  await app.pressButton(/^1 /);
  await captureScreen(app, 'planning-route-position');
});

test('overdue and replan lists', async ({ app }) => {
  const { t } = app;
  await app.signIn(DEMO_OWNER);
  await captureStates(app, 'planning-overdue', /^\/overdue-assignments$/, () =>
    app.pressButton(matchText(t('planning.overdue.shortBanner', { count: 2 }))),
  );
  await app.pressButton(t('common.back'));
  await captureStates(app, 'planning-replan', /^\/replan-assignments$/, () =>
    app.pressButton(matchText(t('planning.replan.shortBanner', { count: 2 }))),
  );
  await app.pressButton(t('planning.selection.select'));
  await app.getControl('checkbox', /./).click();
  await captureScreen(app, 'planning-replan-selection');
});

test('absences', async ({ app }) => {
  await app.signIn(DEMO_OWNER);
  await app.pressButton(app.t('planning.goTo'));
  await captureStates(app, 'planning-absences', /^\/absences$/, () =>
    app.pressButton(app.t('planning.absence.title')),
  );
  await app.pressButton(/Sanne Bakker/);
  await captureScreen(app, 'planning-absence-editor');
});

test('empty company', async ({ app, company }) => {
  await app.signIn(company.admin);
  await captureScreen(app, 'planning-first-run');
  await app.pressButton(app.t('planning.goTo'));
  await app.pressButton(app.t('planning.absence.title'));
  await captureScreen(app, 'planning-absences-empty');
  for (const list of ['overdue', 'replan']) {
    await app.page.goto(`/app/planning/${list}`);
    await app.getControl('button', app.t('planning.backToPlanning')).waitFor();
    await captureScreen(app, `planning-${list}-empty`);
  }
});

test('wide layout', async ({ app }) => {
  test.skip(test.info().project.use.viewport?.width !== 390, 'One run per language is enough');
  await openNextWeek(app);
  for (const viewport of [
    { width: 1440, height: 900 },
    { width: 1024, height: 768 },
  ]) {
    await app.page.setViewportSize(viewport);
    for (const unit of ['day', 'week', 'month', 'year'] as const) {
      await app.chooseOption(app.t(`common.${unit}`));
      await captureScreen(app, `planning-${unit}-${viewport.width}`);
    }
  }
});
