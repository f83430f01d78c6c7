/** Goes from the Studies tab to the Line Editor, with `studyName` as the first station. */
export async function createLineFromStudy({ app, t }, { studyName, name, demandPerShift }) {
  await app.pressRow(studyName);
  await app.pressControl(t('studyDetail.menu.open'));
  await app.pressControl(t('studyDetail.lines.title'));
  await app.pressControl(t('lines.newLine'));
  await app.enterText(t('common.name'), name);
  await app.enterText(t('lines.settings.demand'), String(demandPerShift));
  await app.pressControl(t('lines.createLine'));
}

/** Opens the element sheet, runs `fillForm` and waits until the sheet has closed. */
async function addElement({ app, page, t }, type, fillForm) {
  await app.pressControl(t('lines.editor.addElement'));
  await app.pressControl(t(`lines.types.${type}`), 'radio');
  await fillForm();
  await app.pressControl(t(`lines.element.add.${type}`));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export function addMeasuredStation(context, studyName) {
  const { app, t } = context;
  return addElement(context, 'station', async () => {
    await app.pressRow(t('lines.element.chooseStudy'));
    await app.pressRow(studyName);
  });
}

export function addKnownStation(context, { name, cycleS, machineCount }) {
  const { app, t } = context;
  return addElement(context, 'station', async () => {
    await app.enterText(t('common.name'), name);
    await app.pressControl(t('lines.element.sources.known'), 'radio');
    await app.enterText(t('lines.element.cycle'), String(cycleS));
    await app.enterText(t('lines.element.parallel'), String(machineCount));
  });
}

export function addBuffer(context, { capacity }) {
  const { app, t } = context;
  return addElement(context, 'buffer', () =>
    app.enterText(t('lines.element.capacity'), String(capacity)),
  );
}

export function addConveyor(context, { placeCount, transportS }) {
  const { app, t } = context;
  return addElement(context, 'conveyor', async () => {
    await app.enterText(t('lines.element.places'), String(placeCount));
    await app.enterText(t('lines.element.transport'), String(transportS));
  });
}

/** Goes from Line View to the result of one shift in which the first station fails. */
export async function simulateFailure({ app, t }, { startH, durationMin }) {
  await app.pressControl(t('lines.view.simulate'));
  await app.pressRow(t('simulation.failure.add'));
  await app.enterText(t('simulation.failure.start'), String(startH));
  await app.enterText(t('simulation.failure.duration'), String(durationMin));
  await app.pressControl(t('simulation.failure.addToRun'));
  await app.pressControl(t('simulation.run'));
}

/** Goes from Line View to the plan with the shortest cycle time. */
export async function optimizeLine({ app, t }) {
  await app.pressControl(t('lines.view.rebalance'));
  await app.pressControl(t('rebalance.optimize.action'));
  await app.pressControl(t('rebalance.optimize.minCycleTime'), 'radio');
  await app.pressControl(t('rebalance.optimize.start'));
}

export async function savePlanAsLine({ app, t }, name) {
  await app.pressControl(t('rebalance.save.action'));
  await app.enterText(t('common.name'), name);
  await app.pressControl(t('common.save'));
}

export async function deleteLine({ app, t }, name) {
  await app.pressControl(t('common.moreFor', { name }));
  await app.pressControl(t('common.delete'));
  await app.pressControl(t('lines.menu.deleteConfirm'));
}
